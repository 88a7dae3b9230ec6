import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { formatClockTime } from '../utils/formatHours';
import { Field } from './Field';
import { PickerButton } from './PickerButton';

interface TimeFieldProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function TimeField({ label, value, onChange, style }: TimeFieldProps): ReactElement {
  const { DateTimeInput } = useServices();
  return (
    <Field label={label} style={style}>
      <DateTimeInput
        mode="time"
        label={label}
        value={value}
        onChange={onChange}
        renderField={(openPicker) => (
          <PickerButton
            label={label}
            value={formatClockTime(value)}
            icon="time-outline"
            onPress={openPicker}
          />
        )}
      />
    </Field>
  );
}
