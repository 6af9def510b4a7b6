import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, IconRow } from '../../components';

const CampaignLink = ({ campaign: { id, code, title }, tab }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card flush>
      <IconRow
        icon="bullhorn-outline"
        title={t('common.campaignByCode', { code })}
        subtitle={title}
        onPress={() => navigation.navigate('Campaign', { campaignId: id, tab })}
      />
    </Card>
  );
};

export default CampaignLink;
