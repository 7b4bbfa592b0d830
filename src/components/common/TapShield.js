import { createContext, useCallback, useContext, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TARGET } from '../../constants/metrics';

const DOUBLE_TAP_MS = 450;

const ShieldContext = createContext(null);

/** Gives `raise(area?)`, which covers the last touch, if it was within the area. */
export const useTapShield = () => useContext(ShieldContext);

const isWithin = ({ x, y }, { left, right, top, bottom }) =>
  x >= left && x <= right && y >= top && y <= bottom;

/** Catches the second half of a double tap when the first has changed what is under the finger. */
export function TapShield({ children }) {
  const lastTouch = useRef(null);
  const [spot, setSpot] = useState(null);

  const raise = useCallback((area) => {
    const touch = lastTouch.current;
    if (area && !(touch && isWithin(touch, area))) return;
    lastTouch.current = null;
    setSpot(touch);
  }, []);

  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => setSpot(null), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  function noteTouch({ nativeEvent }) {
    lastTouch.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    setSpot(null);
    return false;
  }

  return (
    <ShieldContext value={raise}>
      <View style={styles.content} onStartShouldSetResponderCapture={noteTouch}>
        {children}
      </View>
      {spot && (
        <View
          collapsable={false}
          // In a browser, the caught tap would take the focus from a field that has just got it.
          onMouseDown={(event) => event.preventDefault()}
          style={[styles.shield, { left: spot.x, top: spot.y }]}
        />
      )}
    </ShieldContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  shield: { position: 'absolute', width: TARGET, height: TARGET, margin: -TARGET / 2 },
});
