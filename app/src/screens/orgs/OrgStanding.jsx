import { useTranslation } from 'react-i18next';
import { Notice, StatusChip } from '../../components';

export const OrgChip = ({ org: { status, verified, hidden } }) => {
  const { t } = useTranslation();
  if (hidden) return <StatusChip tone="danger" label={t('orgs.hidden')} />;
  return verified ? (
    <StatusChip
      tone="info"
      icon="check-decagram"
      label={t('common.verifiedOrg')}
    />
  ) : (
    <StatusChip kind="org" status={status} />
  );
};

/** Why the public cannot see an NGO. Only its manager and staff get as far as reading this. */
export const OrgNotice = ({ org: { status, hidden, rejectReason } }) => {
  const { t } = useTranslation();
  if (hidden)
    return (
      <Notice tone="danger" icon="eye-off-outline">
        {t('orgs.hiddenNotice')}
      </Notice>
    );
  if (status === 'rejected')
    return (
      <Notice tone="danger" title={t('orgs.rejectedTitle')}>
        {rejectReason}
      </Notice>
    );
  return status === 'pending' ? (
    <Notice tone="warning" icon="clock-outline">
      {t('orgs.pendingNotice')}
    </Notice>
  ) : null;
};
