import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NETWORKS } from '#core/networks.js';
import {
  Button,
  Card,
  ConfirmSheet,
  IconRow,
  Notice,
  Row,
  Screen,
  Text,
} from '../../components';
import useNow from '../../hooks/useNow';
import { colors } from '../../theme';
import Outcome from './Outcome';
import PaymentFacts from './PaymentFacts';

/** Counts down from what the server last said, so a phone with the wrong time still gets it right. */
const TimeLeft = ({ expiresInS, readAt }) => {
  const { t } = useTranslation();
  const seconds =
    expiresInS - Math.max(0, Math.round((useNow(1000) - readAt) / 1000));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Row>
      <ActivityIndicator aria-hidden color={colors.link} />
      <Text variant="label" color="muted" style={styles.time}>
        {seconds > 0
          ? t('donate.waiting.timeLeft', { time })
          : t('donate.waiting.checking')}
      </Text>
    </Row>
  );
};

const Waiting = ({ donation, readAt, notice, onStartOver }) => {
  const { t } = useTranslation();
  const [isHelpOpen, setHelpOpen] = useState(false);
  const { name: network, menu } = NETWORKS[donation.network];
  const words = {
    network,
    menu,
    amountTzs: donation.amountTzs,
    phone: donation.payerPhone,
  };

  return (
    <Screen
      title={t('donate.donation')}
      footer={
        <Button
          variant="secondary"
          label={t('donate.noPrompt.action')}
          onPress={() => setHelpOpen(true)}
        />
      }
    >
      {notice}
      <Outcome icon="cellphone-message" title={t('donate.waiting.title')}>
        <TimeLeft expiresInS={donation.expiresInS} readAt={readAt} />
      </Outcome>
      <Card flush>
        <IconRow
          icon="message-text-outline"
          title={t('donate.waiting.open', words)}
          subtitle={t('donate.waiting.openHelp', words)}
        />
        <IconRow
          icon="dialpad"
          title={t('donate.waiting.approve', words)}
          subtitle={t('donate.waiting.approveHelp')}
        />
        <IconRow
          icon="receipt-text-outline"
          title={t('donate.waiting.receipt')}
          subtitle={t('donate.waiting.receiptHelp')}
        />
      </Card>
      <PaymentFacts payment={donation} />
      <ConfirmSheet
        visible={isHelpOpen}
        onClose={() => setHelpOpen(false)}
        title={t('donate.noPrompt.action')}
        message={t('donate.noPrompt.message', words)}
        confirmLabel={t('donate.startOver')}
        cancelLabel={t('donate.noPrompt.keepWaiting')}
        onConfirm={onStartOver}
      >
        <Notice tone="warning">{t('donate.noPrompt.warning')}</Notice>
      </ConfirmSheet>
    </Screen>
  );
};

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });

export default Waiting;
