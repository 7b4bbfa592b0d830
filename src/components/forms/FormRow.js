import { createContext, useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { Label } from '../common/Label';
import { useReveal } from './FormScroll';

/** How many times the form has refused to save. */
export const RefusalsContext = createContext(0);

/** A field with its caption and its problem. Each refusal brings the problem into view. */
export function FormRow({ caption, problem, children }) {
  const { say } = useWording();
  const reveal = useReveal();
  const refusals = useContext(RefusalsContext);
  const rowRef = useRef(null);
  const message = problem ? say(problem) : null;

  useEffect(() => {
    if (!message) return;
    reveal(rowRef.current);
    AccessibilityInfo.announceForAccessibility(message);
  }, [message, refusals, reveal]);

  return (
    <View ref={rowRef} style={styles.row}>
      {caption && (
        <Label variant="labelMedium" tone="onSurfaceVariant">
          {caption}
        </Label>
      )}
      {children}
      {message && (
        <Label role="alert" tone="error">
          {message}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACE.xs } });
