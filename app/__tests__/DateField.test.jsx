import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateField from '../src/components/forms/DateField';

const openCalendar = value => {
  const onChange = jest.fn();
  render(
    <DateField
      label="End date"
      min="2027-03-08"
      max="2028-02-29"
      value={value}
      onChange={onChange}
    />,
  );
  fireEvent.press(screen.getByRole('button'));
  return onChange;
};

afterEach(() => jest.restoreAllMocks());

test("Android's dialog opens within the limits, and gives back the day that was tapped", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = openCalendar('2027-01-01');

  const [{ value, minimumDate, maximumDate, onValueChange }] =
    open.mock.lastCall;
  expect(value).toEqual(new Date(2027, 2, 8, 12));
  expect(minimumDate).toEqual(new Date(2027, 2, 8));
  expect(maximumDate).toEqual(new Date(2028, 1, 29, 23, 59, 59, 999));
  onValueChange({}, new Date(2027, 5, 30, 0, 0));
  expect(onChange).toHaveBeenCalledWith('2027-06-30');
});

test('on iOS the day that the calendar opens on can be chosen', () => {
  const onChange = openCalendar(undefined);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange).toHaveBeenCalledWith('2027-03-08');
});
