import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useLayers } from '../../contexts/LayersContext';
import { usePlanner } from '../../contexts/PlannerContext';
import { useTaskWords } from '../../hooks/useTaskWords';
import { statusAfterMarkTap } from '../../rules/taskChanges';
import { Tap } from '../common/Tap';
import { Wrap } from '../common/Wrap';
import { NoteSheet } from '../editor/NoteSheet';
import { TaskEditor } from '../editor/TaskEditor';
import { EveningButtons } from './EveningButtons';
import { MoveToTodayButton } from './MoveToTodayButton';
import { StatusGlyph } from './StatusGlyph';
import { SwipeToFinish } from './SwipeToFinish';
import { TaskSummary } from './TaskSummary';

/** A task on the Today screen. No change of status alters its height. */
export const TaskRow = memo(function TaskRow({ task, mode, section }) {
  const { actions } = usePlanner();
  const layers = useLayers();
  const words = useTaskWords(task);
  const rowRef = useRef(null);

  const spot = () => ({ section, height: rowRef.current.getBoundingClientRect().height });
  const setStatus = (status) => actions.setStatus(task, status, spot());

  const face = (
    <Wrap style={styles.face}>
      <View style={styles.main}>
        <Tap
          role="checkbox"
          aria-checked={task.status === 'done'}
          aria-label={`${words.status}, ${task.title}`}
          onPress={() => setStatus(statusAfterMarkTap(task, mode))}
          style={styles.mark}
        >
          <StatusGlyph status={task.status} />
        </Tap>
        <Tap
          aria-label={words.spoken}
          onPress={() => layers.open(TaskEditor, { task })}
          style={styles.summary}
        >
          <TaskSummary task={task} words={words} />
        </Tap>
      </View>
      {section === 'overdue' && (
        <MoveToTodayButton task={task} onPress={() => actions.moveToToday(task, spot())} />
      )}
    </Wrap>
  );

  return (
    <View ref={rowRef} testID={section === 'overdue' ? 'overdue-row' : 'task-row'}>
      {mode === 'morning' ? (
        <SwipeToFinish onFinish={() => setStatus('done')}>{face}</SwipeToFinish>
      ) : (
        <>
          {face}
          <EveningButtons
            task={task}
            onStatus={setStatus}
            onTomorrow={() => actions.moveToTomorrow(task, spot())}
            onNote={() => layers.open(NoteSheet, { task })}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  face: { gap: 0, paddingLeft: SPACE.xs, paddingRight: SPACE.md },
  main: { flexDirection: 'row', flexGrow: 1, flexBasis: '60%' },
  mark: { alignSelf: 'flex-start', marginTop: 6 },
  summary: { flex: 1, flexDirection: 'row', paddingVertical: 10 },
});
