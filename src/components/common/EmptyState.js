import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Panel } from './Panel';

export const EmptyState = ({ icon, title, help, children }) => (
  <Panel style={styles.panel}>
    <Glyph name={icon} size={44} tone="primary" />
    <Label variant="titleMedium" bold style={styles.text}>
      {title}
    </Label>
    {help && (
      <Label tone="onSurfaceVariant" style={styles.text}>
        {help}
      </Label>
    )}
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACE.gutter, padding: SPACE.md, paddingVertical: SPACE.xl },
  text: { textAlign: 'center' },
});
