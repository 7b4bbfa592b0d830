import { useMemo, useState } from 'react';
import { Animated, Dimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { isClearSwipe, startsAtEdge } from '../rules/swipe';

const SIDEWAYS_SLOP = 24;
const SCROLL_SLOP = 12;

function createSwipe(setDragging) {
  const offset = new Animated.Value(0);
  let start = null;

  const travel = (event) => [event.absoluteX - start.absoluteX, event.absoluteY - start.absoluteY];

  const gestureFor = (onSwiped) =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onBegin((event) => {
        start = startsAtEdge(event.absoluteX, Dimensions.get('window').width) ? null : event;
      })
      .onStart(() => setDragging(true))
      .onUpdate((event) => start && offset.setValue(travel(event)[0]))
      .onEnd((event, completed) => {
        if (completed && start && isClearSwipe(...travel(event))) onSwiped();
        offset.setValue(0);
        // A mouse ends its drag with a click, which arrives before this timer.
        setTimeout(() => setDragging(false));
      });

  return { offset, gestureFor };
}

/** A sideways drag that follows the finger and calls `onSwiped` when it clearly means it. */
export function useSwipe(onSwiped) {
  const [dragging, setDragging] = useState(false);
  const [{ offset, gestureFor }] = useState(() => createSwipe(setDragging));
  const gesture = useMemo(() => gestureFor(onSwiped), [gestureFor, onSwiped]);
  return { gesture, offset, dragging };
}
