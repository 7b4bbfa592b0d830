import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useWatch } from '../../contexts/PlannerContext';
import { useWording } from '../../contexts/WordingContext';
import { Tap } from '../common/Tap';
import { nativePickerProps } from './nativePickerProps';

export function PickerControl({ label, text, children, ...choice }) {
  const { t } = useWording();
  const { uses24Hours, firstWeekday } = useWatch('locale');

  const open = () =>
    DateTimePickerAndroid.open({
      ...nativePickerProps(choice),
      is24Hour: uses24Hours,
      firstDayOfWeek: firstWeekday,
      positiveButton: { label: t('button.ok') },
      negativeButton: { label: t('button.cancel') },
    });

  return (
    <Tap aria-label={`${label}, ${text}`} onPress={open}>
      {children}
    </Tap>
  );
}
