import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
jest.spyOn(DateTimePickerAndroid, 'dismiss').mockResolvedValue(true);

const driver = Platform.select({
  ios: {
    Picker: IosDateTimePicker,
    getOptions: () => screen.UNSAFE_getByType(NativeDateTimePicker).props,
    confirmDate(date) {
      fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Übernehmen' }));
    },
    cancelPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Abbrechen' })),
  },
  android: {
    Picker: AndroidDateTimePicker,
    getOptions: () => openDialog.mock.lastCall[0],
    confirmDate: (date) => openDialog.mock.lastCall[0].onValueChange({}, date),
    cancelPicker: () => openDialog.mock.lastCall[0].onDismiss(),
  },
});

function renderPicker(overrides = {}) {
  const props = {
    mode: 'date',
    initialValue: '2027-01-10',
    title: 'Datum',
    confirmLabel: 'Übernehmen',
    cancelLabel: 'Abbrechen',
    language: 'de',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<driver.Picker {...props} />);
  return props;
}

beforeEach(() => openDialog.mockClear());

test.each([
  ['date', '2027-01-10', '2027-03-28'],
  ['time', '09:00', '00:05'],
])('confirms the wall-clock %s', (mode, initialValue, expectedValue) => {
  const { onConfirm } = renderPicker({ mode, initialValue });

  driver.confirmDate(new Date(2027, 2, 28, 0, 5));

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test('starts on the maximum date when the initial value is later', () => {
  renderPicker({ maximumDate: '2027-01-05' });

  expect(driver.getOptions()).toMatchObject({
    value: new Date(2027, 0, 5, 12),
    maximumDate: new Date(2027, 0, 5, 23, 59, 59, 999),
  });
});

test('reports a cancellation', () => {
  const { onCancel } = renderPicker();

  driver.cancelPicker();

  expect(onCancel).toHaveBeenCalled();
});

test('uses a changed callback without reopening the dialog', () => {
  const props = renderPicker();
  const openCount = openDialog.mock.calls.length;
  const onConfirm = jest.fn();

  screen.rerender(<driver.Picker {...props} onConfirm={onConfirm} />);
  driver.confirmDate(new Date(2027, 0, 25));

  expect(onConfirm).toHaveBeenCalledWith('2027-01-25');
  expect(openDialog).toHaveBeenCalledTimes(openCount);
});
