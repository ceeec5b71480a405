import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function renderPicker(platform) {
  Platform.OS = platform;
  const props = {
    label: 'Expiry date',
    value: '2027-12-31',
    colorScheme: 'dark',
    accentColor: '#40E0D0',
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  return { props, ...render(<NativeDatePicker {...props} />) };
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test("opens at noon of the given day in the phone's time zone", () => {
  renderPicker('ios');

  expect(getPickerProps().value).toEqual(new Date(2027, 11, 31, 12));
});

test.each([
  ['start', new Date(2028, 1, 9, 0, 0)],
  ['end', new Date(2028, 1, 9, 23, 59)],
])('a time at the %s of a local day is reported as that day', (_name, date) => {
  const { props } = renderPicker('ios');

  getPickerProps().onValueChange({}, date);

  expect(props.onChange).toHaveBeenCalledWith('2028-02-09');
});

test.each([
  ['android', 1],
  ['ios', 0],
])(
  'choosing a date on %s calls onClose %i times',
  (platform, expectedCount) => {
    const { props } = renderPicker(platform);

    getPickerProps().onValueChange({}, new Date(2028, 1, 9));

    expect(props.onClose).toHaveBeenCalledTimes(expectedCount);
  },
);

test('cancelling the Android dialog closes it without a change', () => {
  const { props } = renderPicker('android');

  getPickerProps().onDismiss();

  expect(props.onClose).toHaveBeenCalledTimes(1);
  expect(props.onChange).not.toHaveBeenCalled();
});

test('new callbacks are used without resetting the Android dialog', () => {
  const { props, rerender } = renderPicker('android');
  const { onValueChange } = getPickerProps();
  const onChange = jest.fn();

  rerender(<NativeDatePicker {...props} onChange={onChange} />);
  onValueChange({}, new Date(2028, 1, 9));

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(onChange).toHaveBeenCalledWith('2028-02-09');
});
