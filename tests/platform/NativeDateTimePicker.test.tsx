import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { NativeDateTimePicker } from '@/platform/native/NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const value = new Date(2027, 0, 10, 9);
const getLibraryProps = () => jest.mocked(DateTimePicker).mock.lastCall?.[0];
const createPicker = (onChange = jest.fn()) => (
  <NativeDateTimePicker
    label="Time"
    mode="time"
    value={value}
    onChange={onChange}
    onClose={jest.fn()}
  />
);

it('passes the same callbacks after a re-render, because new ones reset the dialog', () => {
  const { rerender } = render(createPicker());
  const firstProps = getLibraryProps();

  rerender(createPicker());

  expect(getLibraryProps()?.onValueChange).toBe(firstProps?.onValueChange);
  expect(getLibraryProps()?.onDismiss).toBe(firstProps?.onDismiss);
});

it('reports the picked value to the latest callback', () => {
  const onChange = jest.fn();
  render(createPicker()).rerender(createPicker(onChange));

  getLibraryProps()?.onValueChange?.({ nativeEvent: { timestamp: +value, utcOffset: 0 } }, value);

  expect(onChange).toHaveBeenCalledWith(value);
});
