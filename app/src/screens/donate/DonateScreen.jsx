import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '#core/dates.js';
import { Screen, Unloaded } from '../../components';
import { useCampaign, useLiveUntilRush } from '../../live';
import { rememberAnonymity } from '../../services/donationService';
import DonateForm from './DonateForm';
import DonationProgress from './DonationProgress';
import Unanswered from './Unanswered';
import useAttempt from './useAttempt';

const DonateScreen = ({ route }) => {
  const { t } = useTranslation();
  const { campaignId } = route.params;
  // The campaign's page hands over its socket and what it knows, so neither is paid for twice.
  const campaign = useCampaign(campaignId, { staleTime: MINUTE_MS });
  useLiveUntilRush(campaignId);
  const { attempt, pay, resend, adopt, setAside } = useAttempt(campaignId);

  if (attempt && !attempt.isSetAside) {
    return attempt.donationId ? (
      <DonationProgress
        attempt={attempt}
        onResend={resend}
        onStartOver={setAside}
        onSucceeded={rememberAnonymity}
      />
    ) : (
      <Unanswered
        attempt={attempt}
        onResend={resend}
        onStartOver={setAside}
        onFound={adopt}
      />
    );
  }
  if (attempt === undefined || !campaign.data) {
    return (
      <Screen title={t('donate.title')}>
        <Unloaded query={campaign} />
      </Screen>
    );
  }
  return <DonateForm campaign={campaign.data} earlier={attempt} onPay={pay} />;
};

export default DonateScreen;
