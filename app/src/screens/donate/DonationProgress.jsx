import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen, Unloaded } from '../../components';
import useOnline from '../../hooks/useOnline';
import { forgetAttemptAt } from './attempts';
import NotPaid from './NotPaid';
import ThankYou from './ThankYou';
import Unavailable from './Unavailable';
import useDonation from './useDonation';
import Waiting from './Waiting';

const VIEWS = {
  initiated: Unavailable,
  pending: Waiting,
  succeeded: ThankYou,
  failed: NotPaid,
  expired: NotPaid,
  reversed: NotPaid,
};

// An expired donation may still go through, so the next visit to the form has to know of it.
const SETTLED = ['succeeded', 'failed', 'reversed'];

const DonationProgress = ({ attempt, onResend, onStartOver, onSucceeded }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const query = useDonation(attempt.donationId, attempt.body.campaignId);
  const donation = query.data;

  useEffect(() => {
    if (SETTLED.includes(donation?.status)) forgetAttemptAt(donation);
    if (donation?.status === 'succeeded') onSucceeded?.(donation);
  }, [donation, onSucceeded]);

  const outOfTouch = (!isOnline || query.failureCount > 0 || query.isError) && (
    <Notice
      role="alert"
      tone="warning"
      icon="signal-off"
      title={t('donate.noSignal.title')}
    >
      {t('donate.noSignal.message')}
    </Notice>
  );

  if (!donation) {
    return (
      <Screen title={t('donate.donation')}>
        {outOfTouch}
        <Unloaded query={query} />
      </Screen>
    );
  }
  const StatusView = VIEWS[donation.status];
  return (
    <StatusView
      donation={donation}
      notice={outOfTouch}
      onResend={onResend}
      onStartOver={onStartOver}
    />
  );
};

export default DonationProgress;
