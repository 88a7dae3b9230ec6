import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { formatClockTime } from '../utils/formatHours';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

interface TimeFieldProps {
  label: string;
  /** Tells apart fields that share a visible label, as in "Monday opens". */
  'aria-label'?: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TimeField({
  label,
  'aria-label': ariaLabel = label,
  value,
  onChange,
  error,
  style,
}: TimeFieldProps): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <Field label={label} error={error} style={style}>
      <DateTimeInput
        mode="time"
        label={ariaLabel}
        value={value}
        onChange={onChange}
        renderField={(openPicker) => (
          <PickerButton
            label={ariaLabel}
            value={formatClockTime(value)}
            icon="time-outline"
            onPress={openPicker}
          />
        )}
      />
    </Field>
  );
}
