import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useWording } from '../../contexts/WordingContext';
import { REMINDER_TYPES } from '../../rules/task';
import { Segments } from '../common/Segments';
import { Wrap } from '../common/Wrap';
import { FormRow } from '../forms/FormRow';
import { PickerField } from '../forms/PickerField';

const PICKERS = { once: { onceDay: 'date', onceTime: 'time' }, daily: { dailyTime: 'time' } };

export function ReminderRow({ draft, problem, setter }) {
  const { t } = useWording();
  const pickers = PICKERS[draft.reminderType];

  return (
    <FormRow caption={t('field.reminder')} problem={problem}>
      <Segments
        label={t('field.reminder')}
        words="reminderType"
        choices={REMINDER_TYPES}
        value={draft.reminderType}
        onChange={setter('reminderType')}
      />
      {pickers && (
        <Wrap style={styles.pickers}>
          {Object.entries(pickers).map(([field, mode]) => (
            <PickerField
              key={field}
              mode={mode}
              label={t(mode === 'date' ? 'field.reminderDate' : 'field.reminderTime')}
              value={draft[field]}
              onChange={setter(field)}
            />
          ))}
        </Wrap>
      )}
    </FormRow>
  );
}

const styles = StyleSheet.create({ pickers: { marginTop: SPACE.xs } });
