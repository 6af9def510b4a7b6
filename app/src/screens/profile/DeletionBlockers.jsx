import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#core/limits.js';
import { Card, IconRow, Notice, SupportContact } from '../../components';

const remedyFor = ({ availableTzs, pendingTzs }) => {
  if (pendingTzs > 0) return 'profile.deletion.remedy.pending';
  if (availableTzs >= LIMITS.withdrawalTzs.min)
    return 'profile.deletion.remedy.available';
  return availableTzs > 0
    ? 'profile.deletion.remedy.remainder'
    : 'profile.deletion.remedy.inFlight';
};

const DeletionBlockers = ({ campaigns }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="warning" title={t('profile.deletion.blockedTitle')}>
        {t('profile.deletion.blockedMessage')}
      </Notice>
      <Card flush>
        {campaigns.map(({ id, title, availableTzs, pendingTzs }) => (
          <IconRow
            key={id}
            title={title}
            subtitle={t(remedyFor({ availableTzs, pendingTzs }), {
              availableTzs,
              pendingTzs,
            })}
            onPress={() => navigation.navigate('Dashboard', { campaignId: id })}
          />
        ))}
      </Card>
      <SupportContact />
    </>
  );
};

export default DeletionBlockers;
