import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useLayers } from '../../contexts/LayersContext';
import { useTaskWords } from '../../hooks/useTaskWords';
import { Panel } from '../common/Panel';
import { Tap } from '../common/Tap';
import { TaskEditor } from '../editor/TaskEditor';
import { StatusGlyph } from '../task/StatusGlyph';
import { TaskSummary } from '../task/TaskSummary';

export const HistoryRow = memo(function HistoryRow({ task, part, height }) {
  const layers = useLayers();
  const words = useTaskWords(task);
  return (
    <Panel testID="task-row" part={part} style={{ height, marginBottom: 0 }}>
      <Tap
        aria-label={words.spoken}
        onPress={() => layers.open(TaskEditor, { task })}
        style={styles.row}
      >
        <StatusGlyph readOnly status={task.status} />
        <TaskSummary compact task={task} words={words} />
      </Tap>
    </Panel>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: SPACE.gutter, paddingHorizontal: SPACE.md },
});
