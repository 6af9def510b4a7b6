import { useTranslation } from 'react-i18next';
import { STATE_LOOKS } from '../../constants/campaignStates';
import { Notice } from '../common/Notice';
import StatusChip from '../common/StatusChip';

const LOOKS = {
  ...STATE_LOOKS,
  held: { tone: 'danger', icon: 'flag-outline' },
};

/** What staff or reports have done to a campaign matters more to its owner than its status. */
const standingOf = ({ status, hidden, held }) => {
  if (hidden) return 'hidden';
  return held ? 'held' : status;
};

export const StandingChip = ({ campaign }) => {
  const { t } = useTranslation();
  const standing = standingOf(campaign);
  return standing === 'held' ? (
    <StatusChip tone="danger" label={t('myCampaigns.held')} />
  ) : (
    <StatusChip kind="campaign" status={standing} />
  );
};

export const StandingNotice = ({ campaign }) => {
  const { t } = useTranslation();
  const standing = standingOf(campaign);
  if (standing === 'active') return null;
  return (
    <Notice
      {...LOOKS[standing]}
      title={t(`myCampaigns.standing.${standing}.title`)}
    >
      {standing === 'rejected'
        ? campaign.rejectReason
        : t(`myCampaigns.standing.${standing}.message`)}
    </Notice>
  );
};
