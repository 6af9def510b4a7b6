import { useTranslation } from 'react-i18next';
import { CampaignStrip, StatusChip } from '../../components';

const DraftCard = ({ draft: { title, category }, onPress }) => {
  const { t } = useTranslation();
  return (
    <CampaignStrip
      campaign={{ category, title: title?.trim() || t('myCampaigns.untitled') }}
      onPress={onPress}
    >
      <StatusChip label={t('myCampaigns.draftOnPhone')} />
    </CampaignStrip>
  );
};

export default DraftCard;
