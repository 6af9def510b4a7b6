import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import Outcome from './Outcome';
import PaymentFacts from './PaymentFacts';
import RetryActions from './RetryActions';

const Unavailable = ({ donation, notice, onResend, onStartOver }) => {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('donate.donation')}
      footer={<RetryActions onResend={onResend} onStartOver={onStartOver} />}
    >
      {notice}
      <Outcome
        icon="timer-sand"
        tone="warning"
        title={t('donate.unavailable.title')}
        message={t('donate.unavailable.message')}
      />
      <PaymentFacts payment={donation} />
    </Screen>
  );
};

export default Unavailable;
