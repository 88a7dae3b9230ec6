import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useStyles } from '../hooks/useStyles';
import { formatWeekdayDate } from '../utils/formatDate';
import { defineStyles } from '../utils/theme';
import { Field } from './Field';
import { IconButton } from './IconButton';
import { PickerButton } from './PickerButton';

/** Dates are `YYYY-MM-DD`. */
interface DateFieldProps {
  label: string;
  value: string | null;
  onChange: (date: string) => void;
  /** Makes the date optional: a clear button shows while it is set. */
  onClear?: () => void;
  minimumDate?: string;
  placeholder?: string;
  hint?: string;
  error?: string;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  input: { flex: 1 },
}));

export function DateField({
  onClear,
  placeholder = 'Choose a date',
  hint,
  error,
  ...inputProps
}: DateFieldProps): ReactElement {
  const { label, value } = inputProps;
  const styles = useStyles(createStyles);
  const { DateTimeInput } = useServices();
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.input}>
          <DateTimeInput
            mode="date"
            {...inputProps}
            renderField={(openPicker) => (
              <PickerButton
                label={label}
                value={value && formatWeekdayDate(value)}
                placeholder={placeholder}
                icon="calendar-outline"
                isInvalid={Boolean(error)}
                onPress={openPicker}
              />
            )}
          />
        </View>
        {onClear && value ? (
          <IconButton icon="close" label={`Clear ${label}`} variant="plain" onPress={onClear} />
        ) : null}
      </View>
    </Field>
  );
}
