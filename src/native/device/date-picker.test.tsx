import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '../../ui/theme';
import { DatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';

const createPicker = (props) => (
  <ThemeProvider>
    <DatePicker
      label="From"
      day="2023-03-01"
      onSelect={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  </ThemeProvider>
);

const getNativeProps = () =>
  isAndroid
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType('DateTimePicker').props;

function selectDate(date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (!isAndroid) fireEvent.press(screen.getByLabelText('Done'));
}

it('opens on the given day in local time', () => {
  render(createPicker());

  expect(getNativeProps().value).toEqual(new Date(2023, 2, 1));
});

it('reports the selected local day', () => {
  const onSelect = jest.fn();
  render(createPicker({ onSelect }));

  selectDate(new Date(2023, 11, 31, 23, 30));

  expect(onSelect.mock.calls).toEqual([['2023-12-31']]);
});

it('reports a cancellation', () => {
  const onDismiss = jest.fn();
  render(createPicker({ onDismiss }));

  if (isAndroid) getNativeProps().onDismiss();
  else fireEvent.press(screen.getByLabelText('Cancel'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
