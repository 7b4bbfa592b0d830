import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_SIZE, floating, SPACE } from '../../constants/metrics';
import { useLayers } from '../../contexts/LayersContext';
import { usePlanner } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { Glyph } from '../common/Glyph';
import { Tap } from '../common/Tap';
import { TaskEditor } from '../editor/TaskEditor';

export function AddTaskButton() {
  const { t } = useWording();
  const { colors } = useTheme();
  const { dayView } = usePlanner();
  const layers = useLayers();
  const bottom = useSafeAreaInsets().bottom + SPACE.md;

  return (
    <Tap
      aria-label={t('today.addTask')}
      fill="primary"
      onPress={() => layers.open(TaskEditor, { day: dayView.get().day })}
      style={[styles.button, { bottom }, floating(colors)]}
    >
      <Glyph name="plus" size={28} tone="onPrimary" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SPACE.md,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: ADD_BUTTON_SIZE / 2,
  },
});
