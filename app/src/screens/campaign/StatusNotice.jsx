import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { STATE_LOOKS } from '../../constants/campaignStates';
import { stateOf } from '../../services/campaignService';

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
