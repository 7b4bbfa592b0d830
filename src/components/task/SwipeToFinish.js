import { Animated, StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import { SPACE } from '../../constants/metrics';
import { useSwipe } from '../../hooks/useSwipe';
import { SWIPE_DISTANCE } from '../../rules/swipe';
import { Glyph } from '../common/Glyph';
import { DragContext } from '../common/Tap';

// The colour jumps to full strength at the point where letting go finishes the task.
const REVEAL = {
  inputRange: [-SWIPE_DISTANCE, 1 - SWIPE_DISTANCE, 0, SWIPE_DISTANCE - 1, SWIPE_DISTANCE],
  outputRange: [1, 0.4, 0, 0.4, 1],
  extrapolate: 'clamp',
};

function Ticks({ offset }) {
  const look = { backgroundColor: useTheme().colors.good, opacity: offset.interpolate(REVEAL) };
  const tick = <Glyph name="check-bold" size={24} tone="onPrimary" />;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.ticks, look]}>
      {tick}
      {tick}
    </Animated.View>
  );
}

export function SwipeToFinish({ onFinish, children }) {
  const { colors } = useTheme();
  const { gesture, offset, dragging } = useSwipe(onFinish);
  const front = { backgroundColor: colors.card, transform: [{ translateX: offset }] };

  return (
    <>
      {dragging && <Ticks offset={offset} />}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={front}>
          <DragContext value={dragging}>{children}</DragContext>
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  ticks: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.lg,
  },
});
