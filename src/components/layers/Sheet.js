import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, CORNER, SPACE } from '../../constants/metrics';
import { Label } from '../common/Label';
import { Wrap } from '../common/Wrap';
import { FormScroll } from '../forms/FormScroll';
import { Layer } from './Layer';

/** A bottom sheet whose content scrolls and whose buttons stay in view. */
export function Sheet({ title, testID, onDismiss, buttons, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Layer
      label={title}
      testID={testID}
      onDismiss={onDismiss}
      placement={{ justifyContent: 'flex-end', paddingTop: insets.top + SPACE.sm }}
      style={[styles.sheet, { paddingBottom: insets.bottom }]}
    >
      <FormScroll>
        <Label role="heading" variant="titleMedium" bold>
          {title}
        </Label>
        {children}
      </FormScroll>
      <Wrap style={styles.buttons}>{buttons}</Wrap>
    </Layer>
  );
}

const styles = StyleSheet.create({
  sheet: { ...COLUMN, borderTopLeftRadius: CORNER.sheet, borderTopRightRadius: CORNER.sheet },
  buttons: { justifyContent: 'flex-end', paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
