import { StyleSheet } from 'react-native';
import { MODE_ICONS } from '../../constants/icons';
import { SPACE, TARGET } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Panel } from '../common/Panel';

export function ClosingLine({ tally }) {
  const { t } = useWording();
  return (
    <Panel fill="goodContainer" style={styles.line}>
      <Glyph name={MODE_ICONS.evening} tone="good" />
      <Label variant="labelLarge" tone="good">
        {t('today.closing', { ...tally, count: tally.done })}
      </Label>
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TARGET,
    gap: SPACE.sm,
    padding: SPACE.md,
  },
});
