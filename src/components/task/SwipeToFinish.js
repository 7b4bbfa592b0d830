import { Animated, StyleSheet, View } from 'react-native';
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

export function SwipeToFinish({ onFinish, children }) {
  const { colors } = useTheme();
  const { gesture, offset, isDragging } = useSwipe(onFinish);
  const behind = { backgroundColor: colors.good, opacity: offset.interpolate(REVEAL) };
  const front = { backgroundColor: colors.card, transform: [{ translateX: offset }] };
  const tick = <Glyph name="check-bold" size={24} tone="onPrimary" />;

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.ticks, behind]}>
          {tick}
          {tick}
        </Animated.View>
        <Animated.View style={front}>
          <DragContext value={isDragging}>{children}</DragContext>
        </Animated.View>
      </View>
    </GestureDetector>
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
