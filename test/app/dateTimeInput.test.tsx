import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { SystemDateTimeInput } from '../../src/services/dateTime/SystemDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns what the system picker was given. */
function openPicker(inputProps) {
  render(
    <SystemDateTimeInput
      label="Wanted by"
      renderField={(open) => <Text onPress={open}>Choose</Text>}
      {...inputProps}
    />,
  );
  fireEvent.press(screen.getByText('Choose'));
  return Platform.OS === 'android'
    ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test.each([
  { mode: 'date', picked: new Date(2027, 2, 10, 0, 5), expected: '2027-03-10' },
  { mode: 'date', picked: new Date(2027, 2, 10, 23, 55), expected: '2027-03-10' },
  { mode: 'time', picked: new Date(2027, 2, 10, 14, 30), expected: '14:30' },
])(
  'a picked $mode is reported as the phone’s clock reads it: $expected',
  async ({ mode, picked, expected }) => {
    const onChange = jest.fn();
    const picker = openPicker({ mode, value: null, onChange });
    await act(async () => picker.onValueChange({}, picked));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);

test('the picker opens on the minimum when the stored date is before it', () => {
  const picker = openPicker({ mode: 'date', value: '2027-03-01', minimumDate: '2027-03-05' });
  expect(picker).toMatchObject({ value: new Date(2027, 2, 5), minimumDate: new Date(2027, 2, 5) });
});
