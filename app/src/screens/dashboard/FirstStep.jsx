import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useCampaignTotals } from '../../live';
import { stateOf } from '../../services/campaignService';

/** Until the first donation there is nothing to withdraw or report, and sharing is the whole job. */
const FirstStep = ({ campaign, onShare }) => {
  const { t } = useTranslation();
  const totals = useCampaignTotals(campaign.id);
  if (stateOf(campaign) !== 'active' || totals?.seq !== 0) return null;
  return (
    <Notice
      tone="success"
      title={t('dashboard.firstStep.title')}
      action={{
        label: t('dashboard.firstStep.action'),
        icon: 'share-variant-outline',
        onPress: onShare,
      }}
    >
      {t('dashboard.firstStep.message')}
    </Notice>
  );
};

export default FirstStep;
