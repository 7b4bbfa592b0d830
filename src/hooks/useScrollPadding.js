import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_SIZE, SPACE } from '../constants/metrics';
import { useRoom } from './useRoom';

const TOAST_ROOM = 96;

/** A screen's side gutters, and room for its last row to scroll clear of the + and a toast. */
export function useScrollPadding() {
  const { bottom } = useSafeAreaInsets();
  const { textScale } = useRoom();
  return {
    paddingHorizontal: SPACE.gutter,
    paddingBottom: bottom + SPACE.lg + ADD_BUTTON_SIZE + TOAST_ROOM * textScale,
  };
}
