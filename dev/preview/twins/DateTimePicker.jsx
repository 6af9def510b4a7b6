// Swedish writes a date as YYYY-MM-DD, which is what a date field takes.
const toDay = date => date?.toLocaleDateString('sv');

/** The date mode only. As on a phone, a chosen day keeps `value`'s time and stays within the limits. */
const DateTimePicker = ({
  value,
  minimumDate,
  maximumDate,
  onValueChange,
  accessibilityLabel = 'Date',
  testID,
}) => {
  if (!value) {
    throw new Error('A date or time must be specified as `value` prop.');
  }

  const choose = ({ target }) => {
    if (target.validity.valid) {
      const [year, month, day] = target.value.split('-').map(Number);
      const date = new Date(value);
      const timestamp = date.setFullYear(year, month - 1, day);
      onValueChange(
        { nativeEvent: { timestamp, utcOffset: -date.getTimezoneOffset() } },
        date,
      );
    }
  };

  return (
    <input
      type="date"
      required
      aria-label={accessibilityLabel}
      data-testid={testID}
      defaultValue={toDay(value)}
      min={toDay(minimumDate)}
      max={toDay(maximumDate)}
      onChange={choose}
    />
  );
};

export default DateTimePicker;

// As in the library, Android's dialog is exported everywhere and opens nowhere else.
const unsupported = () =>
  console.error('DateTimePickerAndroid opens only on Android.');

export const DateTimePickerAndroid = {
  open: unsupported,
  dismiss: unsupported,
};
