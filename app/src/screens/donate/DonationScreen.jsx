import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Screen, Unloaded } from '../../components';
import { donationQuery } from '../../services/donationService';
import { attemptOf, loadAttempt, saveAttempt } from './attempts';
import DonationProgress from './DonationProgress';
import useAttempt from './useAttempt';

/** Picks a donation up from the server's record, however the app was left. */
const DonationScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const query = useQuery(donationQuery(route.params.donationId));
  const donation = query.data;
  const { attempt, resend } = useAttempt(donation?.campaignId);

  if (!donation) {
    return (
      <Screen title={t('donate.donation')}>
        <Unloaded query={query} />
      </Screen>
    );
  }

  const startOver = async () => {
    const saved = await loadAttempt(donation.campaignId);
    const isAnotherOpen = saved && saved.donationId !== donation.id;
    if (!isAnotherOpen)
      await saveAttempt({ ...attemptOf(donation), isSetAside: true });
    navigation.replace('Donate', { campaignId: donation.campaignId });
  };
  const hasItsKey = Boolean(attempt?.key) && attempt.donationId === donation.id;

  return (
    <DonationProgress
      attempt={attemptOf(donation)}
      onResend={hasItsKey ? resend : null}
      onStartOver={startOver}
    />
  );
};

export default DonationScreen;
