import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { DateTimePicker } from '../../src/services/device/DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const onConfirm = jest.fn();

function createPicker() {
  return (
    <PaperProvider>
      <DateTimePicker
        mode="time"
        value={new Date('2027-01-11T08:00:00-03:00')}
        title="Time"
        confirmLabel="OK"
        cancelLabel="Cancel"
        locale="en-GB"
        onConfirm={(value) => onConfirm(value)}
        onDismiss={() => {}}
      />
    </PaperProvider>
  );
}

function getNativeProps() {
  return Platform.OS === 'android'
    ? openDialog.mock.calls[0][0]
    : screen.getByTestId('native-picker').props;
}

beforeEach(() => {
  jest.clearAllMocks();
  render(createPicker());
});

it("shows Suriname time, whatever the phone's time zone", () => {
  expect(getNativeProps().timeZoneName).toBe('America/Paramaribo');
});

it('confirms the picked value', () => {
  const pickedValue = new Date('2027-01-11T16:00:00-03:00');
  act(() => getNativeProps().onValueChange({}, pickedValue));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByText('OK'));
  expect(onConfirm.mock.calls).toEqual([[pickedValue]]);
});

it('does not reopen the Android dialog when its parent renders again', () => {
  const openCount = openDialog.mock.calls.length;
  screen.rerender(createPicker());
  expect(openDialog).toHaveBeenCalledTimes(openCount);
});
