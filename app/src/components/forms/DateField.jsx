import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { formatDate } from '../../utils/dates';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import PickerBox from './PickerBox';

const clamp = (date, min, max) => [min, date, max].sort()[1];

/**
 * The phone's own calendar, over `YYYY-MM-DD` dates. It draws days in the phone's time zone, so a
 * date goes in and comes out in that zone, and stays the same day wherever the phone is.
 */
const DateField = ({ value, onChange, min, max, ...props }) => {
  const { t, i18n } = useTranslation();
  const [picked, pick] = useState(null);

  const calendarAt = (date, onPick) => ({
    mode: 'date',
    value: dayjs(date).hour(12).toDate(),
    minimumDate: dayjs(min).toDate(),
    maximumDate: dayjs(max).endOf('day').toDate(),
    onValueChange: (_event, moment) =>
      onPick(clamp(dayjs(moment).format('YYYY-MM-DD'), min, max)),
  });

  const open = () => {
    Keyboard.dismiss();
    const date = clamp(value ?? min, min, max);
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open(calendarAt(date, onChange));
    else pick(date);
  };
  // iOS reports only a change, so the day that the calendar opens on needs a button to choose it.
  const choose = () => {
    onChange(picked);
    pick(null);
  };

  return (
    <>
      <PickerBox
        icon="calendar-month-outline"
        text={value && formatDate(value)}
        onPress={open}
        {...props}
      />
      {picked && (
        <Sheet
          visible
          title={props.label}
          onClose={() => pick(null)}
          footer={<Button label={t('common.done')} onPress={choose} />}
        >
          <DateTimePicker
            {...calendarAt(picked, pick)}
            display="inline"
            themeVariant="light"
            locale={i18n.language}
            accentColor={colors.link}
            accessibilityLabel={props.label}
            style={styles.calendar}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

export default DateField;
