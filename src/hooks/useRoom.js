import { useWindowDimensions } from 'react-native';

/** How much fits on the screen at the user's text size. */
export function useRoom() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = Math.max(1, fontScale);
  return {
    width,
    height,
    textScale,
    narrow: width / textScale < 360,
    cramped: width / textScale < 280,
    short: height / textScale < 600,
  };
}
