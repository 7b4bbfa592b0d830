import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { CORNER, SPACE } from '../../constants/metrics';
import { FIRST_DAY, LAST_DAY } from '../../rules/days';

/** The browser's input writes in the browser's language, so it shows only while it has focus. */
export function PickerControl({ mode, label, value, onChange, children }) {
  const { colors, fonts } = useTheme();
  // What is being typed may be incomplete, and so differ from the value. Null without focus.
  const [typed, setTyped] = useState(null);

  function change({ target }) {
    if (typed !== null) setTyped(target.value);
    onChange(target.value);
  }

  return (
    <>
      {children}
      <input
        type={mode}
        aria-label={label}
        value={typed ?? value}
        {...(mode === 'date' && { min: FIRST_DAY, max: LAST_DAY })}
        onChange={change}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setTyped(value)}
        onBlur={() => setTyped(null)}
        style={{
          ...OVERLAY,
          fontFamily: fonts.default.fontFamily,
          color: colors.onSurface,
          background: colors.card,
          opacity: typed === null ? 0 : 1,
        }}
      />
    </>
  );
}

const OVERLAY = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: SPACE.sm,
  border: 0,
  borderRadius: CORNER.control,
  fontSize: 16,
  cursor: 'pointer',
};
