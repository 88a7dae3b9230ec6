import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { useTheme } from '../../hooks/useTheme';
import type { DateTimeInputProps } from './dateTimeInput';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
/** Carries a time of day. No time zone changes its offset on this date. */
const REFERENCE_DATE = '2024-01-15';

// The wheels set their own width, about 330 points, and a dialog on a small iPhone has 287.
const styles = StyleSheet.create({ wheels: { alignSelf: 'center', transform: [{ scale: 0.87 }] } });

/** The system pickers work in the phone's time zone, so values are parsed as local time. */
function getPickerDates(props: DateTimeInputProps): { value: Date; minimumDate?: Date } {
  const { mode, value } = props;
  if (mode === 'time') return { value: dayjs(`${REFERENCE_DATE}T${value ?? '10:00'}`).toDate() };
  const date = dayjs(value ?? undefined).toDate();
  const minimumDate = props.minimumDate ? dayjs(props.minimumDate).toDate() : undefined;
  return { value: minimumDate && date < minimumDate ? minimumDate : date, minimumDate };
}

function AndroidDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, onChange, renderField } = props;
  return renderField(() =>
    DateTimePickerAndroid.open({
      mode,
      ...getPickerDates(props),
      onValueChange: (_event, date) => onChange(dayjs(date).format(VALUE_FORMATS[mode])),
    }),
  );
}

function IosDateTimeInput(props: DateTimeInputProps): ReactElement {
  const { mode, label, onChange, renderField } = props;
  const { value, minimumDate } = getPickerDates(props);
  const { colors } = useTheme();
  const [selection, setSelection] = useState<Date | null>(null);
  return (
    <>
      {renderField(() => setSelection(value))}
      {selection && (
        <Dialog
          visible
          title={label}
          confirmLabel="Done"
          cancelLabel="Cancel"
          onCancel={() => setSelection(null)}
          onConfirm={() => {
            setSelection(null);
            onChange(dayjs(selection).format(VALUE_FORMATS[mode]));
          }}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={selection}
            minimumDate={minimumDate}
            textColor={colors.ink}
            onValueChange={(_event, date) => setSelection(date)}
            style={styles.wheels}
          />
        </Dialog>
      )}
    </>
  );
}

export const SystemDateTimeInput =
  Platform.OS === 'android' ? AndroidDateTimeInput : IosDateTimeInput;
