import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_SIZE, COLUMN, CORNER, floating, SPACE } from '../../constants/metrics';
import { useOpenLayers } from '../../contexts/LayersContext';
import { usePlanner, useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { useRoom } from '../../hooks/useRoom';
import { Label } from '../common/Label';
import { LabelButton } from '../common/LabelButton';
import { useTapShield } from '../common/TapShield';

const ADD_BUTTON_ROOM = ADD_BUTTON_SIZE + SPACE.gutter;

function Toast({ toast }) {
  const { t, say } = useWording();
  const { colors } = useTheme();
  const { toasts } = usePlanner();
  const raiseShield = useTapShield();
  const toastRef = useRef(null);
  const message = say(toast.message);
  const ink = toast.failed ? 'onPrimary' : 'inverseOnSurface';
  const backgroundColor = toast.failed ? colors.error : colors.inverseSurface;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([message, toast.subject].filter(Boolean).join(', '));
    if (toast.undo) raiseShield(toastRef.current.getBoundingClientRect());
  }, [toast, message, raiseShield]);

  return (
    <View
      ref={toastRef}
      testID="toast"
      style={[styles.toast, { backgroundColor }, floating(colors)]}
    >
      <View style={styles.words}>
        <Label variant="labelLarge" tone={ink}>
          {message}
        </Label>
        {toast.subject && (
          <Label variant="bodySmall" tone={ink} numberOfLines={1}>
            {toast.subject}
          </Label>
        )}
      </View>
      {toast.undo && (
        <LabelButton
          shielded
          label={t('button.undo')}
          tone={toast.failed ? ink : 'inversePrimary'}
          onPress={toasts.undo}
        />
      )}
    </View>
  );
}

/** Beside the + button, or above it when text is large. Over a sheet, only failures show. */
export function ToastBar() {
  const toast = useWatch('toasts');
  const covered = useOpenLayers().length > 0;
  const insets = useSafeAreaInsets();
  const { narrow } = useRoom();

  const bottom = insets.bottom + SPACE.md;
  const byAddButton = narrow
    ? { bottom: bottom + ADD_BUTTON_ROOM }
    : { bottom, paddingRight: SPACE.gutter + ADD_BUTTON_ROOM };

  return (
    <View
      role="status"
      style={[styles.bar, covered ? { top: insets.top + SPACE.sm } : byAddButton]}
    >
      {toast && (toast.failed || !covered) && <Toast toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    position: 'absolute',
    paddingHorizontal: SPACE.gutter,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: ADD_BUTTON_SIZE,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.xs,
    borderRadius: CORNER.card,
  },
  words: { flexGrow: 1, flexBasis: '60%', paddingVertical: SPACE.sm },
});
