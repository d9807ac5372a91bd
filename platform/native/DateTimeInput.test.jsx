import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimeInput } from './DateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

test.each([
  ['date', '2027-03-28', '2027-03-28T12:00', '2027-10-31T23:30', '2027-10-31'],
  ['time', '00:30', '2026-01-15T00:30', '2026-01-15T19:05', '19:05'],
])(
  'the %s picker opens on the value and reports the local selection',
  async (mode, value, initialInstant, selectedInstant, expectedValue) => {
    const onChange = jest.fn();
    render(<DateTimeInput mode={mode} value={value} label="When" onChange={onChange} />);
    await userEvent.press(screen.getByLabelText('When'));

    const pickerProps =
      Platform.OS === 'ios'
        ? screen.UNSAFE_getByType(DateTimePicker).props
        : DateTimePickerAndroid.open.mock.lastCall[0];
    expect(pickerProps.value).toEqual(new Date(initialInstant));
    pickerProps.onValueChange({}, new Date(selectedInstant));
    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  },
);
