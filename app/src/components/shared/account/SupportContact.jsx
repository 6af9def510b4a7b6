import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { supportQuery } from '../../../services/accountService';
import Text from '../../common/Text';

const SupportContact = () => {
  const { t } = useTranslation();
  const contact = useQuery(supportQuery).data?.contact;
  return contact ? (
    <Text selectable variant="small" color="muted" align="center">
      {t('profile.support', { contact })}
    </Text>
  ) : null;
};

export default SupportContact;
