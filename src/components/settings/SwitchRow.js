import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACE } from '../../constants/metrics';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Tap } from '../common/Tap';

/** The whole row is the switch, since the drawn one is smaller than a thumb. */
export const SwitchRow = ({ icon, label, value, onChange }) => (
  <Tap
    role="switch"
    aria-label={label}
    aria-checked={value}
    onPress={() => onChange(!value)}
    style={styles.row}
  >
    <Glyph name={icon} />
    <Label variant="bodyLarge" style={styles.label}>
      {label}
    </Label>
    <View aria-hidden inert style={styles.drawing}>
      <Switch value={value} />
    </View>
  </Tap>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.gutter },
  label: { flex: 1 },
  drawing: { pointerEvents: 'none' },
});
