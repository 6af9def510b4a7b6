import { useTranslation } from 'react-i18next';
import RegionField from '../../forms/RegionField';
import TextField from '../../forms/TextField';

const NameAndRegion = ({ form }) => {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...form.field('displayName')}
        label={t('profile.details.name')}
        hint={t('profile.details.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <RegionField {...form.field('region')} />
    </>
  );
};

export default NameAndRegion;
