import { useTranslation } from 'react-i18next';
import { Screen, Unloaded } from '../../components';
import { useCampaign } from '../../live';
import { rememberAnonymity } from '../../services/donationService';
import DonateForm from './DonateForm';
import DonationProgress from './DonationProgress';
import Unanswered from './Unanswered';
import useAttempt from './useAttempt';

const DonateScreen = ({ route }) => {
  const { t } = useTranslation();
  const { campaignId } = route.params;
  const campaign = useCampaign(campaignId);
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
