import { useEffect, useRef, useState } from 'react';
import { Animated, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MOTION_MS } from '../../constants/metrics';
import { useBack } from '../../hooks/useBack';
import { useLayerFocus } from '../../hooks/useLayerFocus';
import { useNotificationTap } from '../../hooks/useNotificationTap';

function Backdrop({ onPress }) {
  const { colors, animation } = useTheme();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const duration = MOTION_MS * animation.scale;
    Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: false }).start();
  }, [opacity, animation.scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.backdrop }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.fill} />
    </Animated.View>
  );
}

/**
 * A modal panel, clear of the keyboard. Back, Escape and a tap outside all call `onDismiss`.
 * Only the backdrop fades in: the panel is in its place, ready for a tap, from the first frame.
 */
export function Layer({ label, testID, onDismiss, placement, style, children }) {
  const { colors } = useTheme();
  const panelRef = useRef(null);
  useBack(onDismiss);
  useNotificationTap(onDismiss);
  useLayerFocus(panelRef);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Backdrop onPress={onDismiss} />
      <View style={[styles.stage, placement]}>
        <View
          ref={panelRef}
          role="dialog"
          aria-modal
          aria-label={label}
          tabIndex={-1}
          testID={testID}
          onAccessibilityEscape={onDismiss}
          style={[styles.panel, { backgroundColor: colors.card }, style]}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
});
