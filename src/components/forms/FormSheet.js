import { createContext, useContext, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLayers } from '../../contexts/LayersContext';
import { useWording } from '../../contexts/WordingContext';
import { LabelButton } from '../common/LabelButton';
import { ConfirmDialog } from '../layers/ConfirmDialog';
import { Sheet } from '../layers/Sheet';
import { RefusalsContext } from './FormRow';

const SubmitContext = createContext(null);

export const useSubmit = () => useContext(SubmitContext);

/** A sheet that closes only once `onSave` resolves to true, or the user gives up their edits. */
export function FormSheet({ title, testID, hasEdits, onSave, extraButton, close, children }) {
  const { t } = useWording();
  const layers = useLayers();
  const saving = useRef(false);
  const [refusals, setRefusals] = useState(0);

  async function submit() {
    if (saving.current) return;
    saving.current = true;
    if (await onSave()) return close();
    saving.current = false;
    setRefusals((count) => count + 1);
  }

  function dismiss() {
    if (!hasEdits()) return close();
    layers.open(ConfirmDialog, { ...t('discard', { returnObjects: true }), onConfirm: close });
  }

  const buttons = (
    <>
      {extraButton}
      <LabelButton
        look="outlined"
        label={t('button.cancel')}
        onPress={dismiss}
        style={styles.grow}
      />
      <LabelButton look="filled" label={t('button.save')} onPress={submit} style={styles.grow} />
    </>
  );

  return (
    <Sheet title={title} testID={testID} onDismiss={dismiss} buttons={buttons}>
      <SubmitContext value={submit}>
        <RefusalsContext value={refusals}>{children}</RefusalsContext>
      </SubmitContext>
    </Sheet>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
