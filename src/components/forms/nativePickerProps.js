import { FIRST_DAY, LAST_DAY } from '../../rules/days';

const noonOn = (day) => new Date(`${day}T12:00:00Z`);

/** The phones' pickers work on instants. In UTC, no zone or clock change can shift the choice. */
export function nativePickerProps({ mode, value, onChange }) {
  const shared = { mode, timeZoneName: 'UTC' };
  if (mode === 'time') {
    return {
      ...shared,
      value: new Date(`2001-01-01T${value}:00Z`),
      onValueChange: (_, picked) => onChange(picked.toISOString().slice(11, 16)),
    };
  }
  return {
    ...shared,
    value: noonOn(value),
    minimumDate: noonOn(FIRST_DAY),
    maximumDate: noonOn(LAST_DAY),
    onValueChange: (_, picked) => onChange(picked.toISOString().slice(0, 10)),
  };
}
