import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '#core/limits.js';
import { REGION_CODES, regionName } from '#core/regions.js';
import SelectField from './SelectField';

const regionOptions = language =>
  REGION_CODES.map(code => ({
    value: code,
    label: regionName(code, language),
    keywords: LANGUAGES.map(each => regionName(code, each)).join(' '),
  })).sort((a, b) => (a.label < b.label ? -1 : 1));

const RegionField = props => {
  const { t, i18n } = useTranslation();
  return (
    <SelectField
      label={t('common.region')}
      placeholder={t('common.chooseRegion')}
      options={regionOptions(i18n.language)}
      {...props}
    />
  );
};

export default RegionField;
