import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useLayers } from '../../contexts/LayersContext';
import { useWording } from '../../contexts/WordingContext';
import { LabelButton } from '../common/LabelButton';
import { Tap } from '../common/Tap';
import { Sheet } from '../layers/Sheet';
import { nativePickerProps } from './nativePickerProps';

function PickerSheet({ label, mode, value, onChange, close }) {
  const { t, language } = useWording();
  const { colors, dark } = useTheme();
  const [picked, setPicked] = useState(value);

  function accept() {
    onChange(picked);
    close();
  }

  const buttons = (
    <>
      <LabelButton label={t('button.cancel')} onPress={close} />
      <LabelButton look="filled" label={t('button.ok')} onPress={accept} />
    </>
  );
  // A locale would also impose its hour cycle, so the time wheels keep the device's.
  const look = mode === 'date' ? { display: 'inline', locale: language } : { display: 'spinner' };

  return (
    <Sheet title={label} onDismiss={close} buttons={buttons}>
      <DateTimePicker
        {...nativePickerProps({ mode, value: picked, onChange: setPicked })}
        {...look}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={colors.primary}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function PickerControl({ text, children, ...choice }) {
  const layers = useLayers();

  function open() {
    Keyboard.dismiss();
    layers.open(PickerSheet, choice);
  }

  return (
    <Tap aria-label={`${choice.label}, ${text}`} onPress={open}>
      {children}
    </Tap>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
