import { useWording } from '../../contexts/WordingContext';
import { useToday } from '../../hooks/useToday';
import { shiftDay } from '../../rules/days';
import { ChoiceChip } from '../common/ChoiceChip';
import { Wrap } from '../common/Wrap';
import { FormRow } from '../forms/FormRow';
import { PickerField } from '../forms/PickerField';

export function DateRow({ value, problem, onChange }) {
  const { t } = useWording();
  const today = useToday();
  const shortcuts = { today, tomorrow: shiftDay(today, 1) };

  return (
    <FormRow problem={problem}>
      <Wrap>
        <PickerField mode="date" label={t('field.date')} value={value} onChange={onChange} />
        {Object.entries(shortcuts).map(([name, day]) => (
          <ChoiceChip
            key={name}
            label={t(`day.${name}`)}
            selected={value === day}
            onPress={() => onChange(day)}
          />
        ))}
      </Wrap>
    </FormRow>
  );
}
