import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';

export const SettingsCard = ({ icon, title, children }) => (
  <Panel style={styles.card}>
    <View style={styles.heading}>
      <Glyph name={icon} tone="primary" />
      <Label role="heading" variant="titleMedium" bold>
        {title}
      </Label>
    </View>
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
});
