import { createContext, useContext } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CORNER, TARGET } from '../../constants/metrics';
import { useTapShield } from './TapShield';

/** Lets a swipeable parent say that a press was only the end of a drag. */
export const DragContext = createContext(false);

/**
 * The base of every control: 48 dp, a role, and feedback when pressed.
 * `shielded` is for a control whose press puts something else under the finger.
 */
export function Tap({ onPress, selected, shielded, fill, style, ...rest }) {
  const { colors } = useTheme();
  const raiseShield = useTapShield();
  const dragging = useContext(DragContext);

  function press() {
    if (dragging) return;
    if (shielded) raiseShield();
    onPress();
  }

  return (
    <Pressable
      role="button"
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        fill && { backgroundColor: colors[fill] },
        style,
        pressed && styles.pressed,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    maxWidth: '100%',
    borderRadius: CORNER.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.55 },
});
