import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { CORNER, SPACE, TARGET } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { Label } from '../common/Label';
import { LabelButton } from '../common/LabelButton';
import { Wrap } from '../common/Wrap';
import { Layer } from './Layer';

/** Asks before something is lost. `subject` is the user's own name for it. */
export function ConfirmDialog({ title, subject, body, confirm, cancel, onConfirm, close }) {
  const { t } = useWording();
  useEffect(() => Keyboard.dismiss(), []);

  function accept() {
    close();
    onConfirm();
  }

  return (
    <Layer
      label={title}
      testID="confirm-dialog"
      onDismiss={close}
      placement={styles.placement}
      style={styles.dialog}
    >
      <ScrollView contentContainerStyle={styles.question}>
        <Label role="heading" variant="titleLarge">
          {title}
        </Label>
        {subject && <Label bold>{subject}</Label>}
        {body && <Label tone="onSurfaceVariant">{body}</Label>}
      </ScrollView>
      <Wrap style={styles.buttons}>
        <LabelButton label={cancel ?? t('button.cancel')} onPress={close} />
        <LabelButton
          look="filled"
          tone="error"
          label={confirm ?? t('button.delete')}
          onPress={accept}
        />
      </Wrap>
    </Layer>
  );
}

const styles = StyleSheet.create({
  placement: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    paddingVertical: TARGET,
  },
  dialog: { width: '100%', maxWidth: 360, padding: SPACE.lg, borderRadius: CORNER.sheet },
  question: { gap: SPACE.sm },
  buttons: { justifyContent: 'flex-end', marginTop: SPACE.md },
});
