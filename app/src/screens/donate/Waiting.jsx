import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NETWORKS } from '#core/networks.js';
import { onServerClock } from '../../api/serverClock';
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

const TimeLeft = ({ expiresAt }) => {
  const { t } = useTranslation();
  const now = onServerClock(useNow(1000));
  const seconds = Math.floor((Date.parse(expiresAt) - now) / 1000);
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

const Waiting = ({ donation, notice, onStartOver }) => {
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
        <TimeLeft expiresAt={donation.expiresAt} />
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
