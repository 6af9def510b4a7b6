import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading, Screen } from '../../components';
import { donationByKeyQuery } from '../../services/donationService';
import Outcome from './Outcome';
import PaymentFacts from './PaymentFacts';
import RetryActions from './RetryActions';

const LOOK_AGAIN_MS = 10_000;

/** The request got no reply, so it may or may not have arrived. */
const Unanswered = ({ attempt, onResend, onStartOver, onFound }) => {
  const { t } = useTranslation();
  const {
    data: donation,
    isLoading,
    failureCount,
    errorUpdateCount,
  } = useQuery({
    ...donationByKeyQuery(attempt.key),
    refetchInterval: LOOK_AGAIN_MS,
  });
  useEffect(() => {
    if (donation) onFound(donation);
  }, [donation, onFound]);

  const isFirstLook = isLoading && failureCount + errorUpdateCount === 0;
  if (isFirstLook || donation)
    return (
      <Screen title={t('donate.donation')}>
        <Loading />
      </Screen>
    );

  return (
    <Screen
      title={t('donate.donation')}
      footer={<RetryActions onResend={onResend} onStartOver={onStartOver} />}
    >
      <Outcome
        icon="signal-off"
        tone="warning"
        title={t('donate.noSignal.title')}
        message={t('donate.unanswered')}
      />
      <PaymentFacts payment={attempt.body} />
    </Screen>
  );
};

export default Unanswered;
