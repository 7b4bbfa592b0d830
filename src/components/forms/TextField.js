import { StyleSheet } from 'react-native';
import { TextInput, useTheme } from 'react-native-paper';
import { CORNER } from '../../constants/metrics';
import { countCodePoints } from '../../rules/text';
import { Label } from '../common/Label';
import { FormRow } from './FormRow';
import { useSubmit } from './FormSheet';

const COUNTER_FROM = 0.75;

/** An outlined field. Enter saves the form, and a counter appears as the text nears its limit. */
export function TextField({ label, value, limit, problem, multiline, children, ...rest }) {
  const { colors } = useTheme();
  const submit = useSubmit();
  const length = countCodePoints(value);
  const enterSaves = {
    onSubmitEditing: submit,
    returnKeyType: 'done',
    // react-native-web has no submitBehavior yet.
    blurOnSubmit: false,
  };

  return (
    <FormRow problem={problem}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(problem)}
        autoComplete="off"
        value={value}
        error={Boolean(problem)}
        multiline={multiline}
        outlineStyle={styles.outline}
        contentStyle={multiline && styles.lines}
        style={{ backgroundColor: colors.card }}
        {...(!multiline && enterSaves)}
        {...rest}
      />
      {length >= limit * COUNTER_FROM && (
        <Label
          variant="bodySmall"
          tone={length > limit ? 'error' : 'onSurfaceVariant'}
          style={styles.counter}
        >
          {`${length}/${limit}`}
        </Label>
      )}
      {children}
    </FormRow>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: CORNER.control },
  lines: { minHeight: 88, maxHeight: 160 },
  counter: { alignSelf: 'flex-end' },
});
