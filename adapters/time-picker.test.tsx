import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_INSTANT = new Date(2024, 0, 15, 7, 5);

function renderPicker(platform: 'android' | 'ios') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const props = {
    label: 'Time',
    time: '20:30',
    theme: 'dark' as const,
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  return { ...render(<TimePicker {...props} />), props };
}

test('Android opens the dialog once, at the current time', () => {
  const { rerender, props } = renderPicker('android');
  rerender(<TimePicker {...props} onChange={jest.fn()} />);
  expect(jest.mocked(DateTimePickerAndroid.open).mock.calls).toMatchObject([
    [{ mode: 'time', value: new Date(2024, 0, 15, 20, 30) }],
  ]);
});

test('Android reports the picked time and closes', () => {
  const { props } = renderPicker('android');
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0].onValueChange!({} as never, PICKED_INSTANT);
  expect(props.onChange).toHaveBeenCalledWith('07:05');
  expect(props.onClose).toHaveBeenCalled();
});

test('iOS reports the picked time and stays open', () => {
  const { props } = renderPicker('ios');
  jest.mocked(DateTimePicker).mock.lastCall![0].onValueChange!({} as never, PICKED_INSTANT);
  expect(props.onChange).toHaveBeenCalledWith('07:05');
  expect(props.onClose).not.toHaveBeenCalled();
});
