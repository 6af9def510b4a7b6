import { useTranslation } from 'react-i18next';
import { stateOf } from '../../services/campaignService';
import { Notice } from '../common/Notice';

export const STATE_LOOKS = {
  draft: { tone: 'neutral', icon: 'pencil-outline' },
  pending_review: { tone: 'warning', icon: 'clock-outline' },
  rejected: { tone: 'danger' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  ended: { tone: 'neutral', icon: 'flag-checkered' },
  hidden: { tone: 'danger', icon: 'eye-off-outline' },
};

const StatusNotice = ({ campaign }) => {
  const { t } = useTranslation();
  const state = stateOf(campaign);
  if (state === 'active') return null;
  return (
    <Notice {...STATE_LOOKS[state]} title={t(`campaign.states.${state}.title`)}>
      {t(`campaign.states.${state}.message`, { reason: campaign.rejectReason })}
    </Notice>
  );
};

export default StatusNotice;
