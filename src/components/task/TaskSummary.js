import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/metrics';
import { Glyph } from '../common/Glyph';
import { Label } from '../common/Label';
import { Wrap } from '../common/Wrap';

const PRIORITY_DOTS = {
  high: { icon: 'arrow-up-circle', tone: 'error' },
  medium: { icon: 'record', iconTone: 'primary' },
  low: { icon: 'arrow-down-circle-outline' },
};

function Mark({ icon, tone = 'onSurfaceVariant', iconTone = tone, text, lines }) {
  if (!text) return null;
  return (
    <View style={styles.mark}>
      <Glyph name={icon} size={14} tone={iconTone} />
      <Label variant="bodySmall" tone={tone} numberOfLines={lines}>
        {text}
      </Label>
    </View>
  );
}

/** A task's title and marks. `compact` keeps them to two lines, for a list of equal rows. */
export function TaskSummary({ task, words, compact }) {
  const { colors } = useTheme();
  const done = task.status === 'done';
  const lines = compact ? 1 : undefined;
  const shared = { lines, ...(done && { tone: 'onSurfaceVariant', iconTone: 'outline' }) };
  const note = <Mark icon="note-text-outline" text={words.note} {...shared} lines={1} />;

  return (
    <View style={styles.summary}>
      <Label
        variant="titleMedium"
        tone={done ? 'onSurfaceVariant' : 'onSurface'}
        numberOfLines={lines}
        style={[styles.title, done && styles.struck]}
      >
        {task.title}
      </Label>
      <Wrap style={[styles.marks, compact && styles.oneLine]}>
        <View>
          <Mark {...PRIORITY_DOTS[task.priority]} text={words.priority} {...shared} />
        </View>
        {words.category && (
          <Label
            variant="bodySmall"
            tone="onSurfaceVariant"
            numberOfLines={lines}
            style={[styles.chip, { backgroundColor: colors.quiet }]}
          >
            {words.category}
          </Label>
        )}
        <Mark icon="bell-outline" tone="primary" text={words.reminder} {...shared} />
        <Mark icon="redo" text={words.moved} {...shared} />
        {compact && words.note && <View style={styles.remainder}>{note}</View>}
      </Wrap>
      {!compact && note}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: 2 },
  title: { lineHeight: 22 },
  struck: { textDecorationLine: 'line-through' },
  marks: { rowGap: 2 },
  oneLine: { flexWrap: 'nowrap' },
  mark: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, minWidth: 14, gap: SPACE.xs },
  chip: { paddingHorizontal: SPACE.sm, paddingVertical: 1, borderRadius: 9 },
  remainder: { flex: 1, minWidth: 14 },
});
