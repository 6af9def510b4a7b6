import { useTranslation } from 'react-i18next';
import { formatPhone, parsePhone } from '#core/phones.js';
import TextField from './TextField';

/** Any way of writing a number is taken, and is tidied to follow the +255 once the field is left. */
const afterCountryCode = typed => {
  const { value } = parsePhone(typed);
  return value ? formatPhone(value).slice(1) : typed;
};

const PhoneField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('common.phone')}
      prefix="+255"
      placeholder="7XX XXX XXX"
      inputMode="tel"
      autoComplete="tel"
      tidy={afterCountryCode}
      {...props}
    />
  );
};

export default PhoneField;
