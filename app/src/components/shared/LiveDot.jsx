import { useTranslation } from 'react-i18next';
import useOnline from '../../hooks/useOnline';
import { useIsLive } from '../../live';
import StatusChip from '../common/StatusChip';

const LiveDot = ({ campaignId }) => {
  const { t } = useTranslation();
  const isLive = useIsLive(campaignId);
  if (!useOnline()) return null;
  return isLive ? (
    <StatusChip tone="success" icon="record" label={t('common.live')} />
  ) : (
    <StatusChip icon="sync" label={t('common.reconnecting')} />
  );
};

export default LiveDot;
