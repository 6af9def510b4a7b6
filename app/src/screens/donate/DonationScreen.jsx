import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen, Unloaded } from '../../components';
import { useLiveUntilRush } from '../../live';
import { donationQuery, sendDonation } from '../../services/donationService';
import { attemptOf, loadAttempt, saveAttempt } from './attempts';
import DonationProgress from './DonationProgress';

/** Picks a donation up from the server's record, however the app was left. */
const DonationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useQuery(donationQuery(route.params.donationId));
  useLiveUntilRush(query.data?.campaignId);
  if (!query.data) {
    return (
      <Screen title={t('donate.donation')}>
        <Unloaded query={query} />
      </Screen>
    );
  }

  const { campaignId } = query.data;
  const attempt = attemptOf(query.data);
  const startOver = async () => {
    const saved = await loadAttempt(campaignId);
    const isAnotherOpen = saved && saved.key !== attempt.key;
    if (!isAnotherOpen) await saveAttempt({ ...attempt, isSetAside: true });
    navigation.replace('Donate', { campaignId });
  };

  return (
    <DonationProgress
      attempt={attempt}
      onResend={() => sendDonation(attempt)}
      onStartOver={startOver}
    />
  );
};

export default DonationScreen;
