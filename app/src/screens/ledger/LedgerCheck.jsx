import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  IconBadge,
  OfflineNotice,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import useOnline from '../../hooks/useOnline';
import { useCampaignTotals } from '../../live';
import { formatBytes } from '../../media/kinds';
import { spacing } from '../../theme';
import { formatDateTime } from '../../utils/dates';
import useLedgerCheck from './useLedgerCheck';
import { Fault, Findings } from './Verdict';

// What an entry weighs on the wire, compressed.
const ENTRY_BYTES = 100;

const LOOKS = {
  unchecked: { icon: 'shield-search', tone: 'info' },
  checking: { icon: 'shield-sync-outline', tone: 'info' },
  sound: { icon: 'shield-check', tone: 'success' },
  faulty: { icon: 'shield-alert', tone: 'danger' },
};

const stageOf = ({ progress, verdict }) => {
  if (progress) return 'checking';
  if (!verdict) return 'unchecked';
  return verdict.fault ? 'faulty' : 'sound';
};

const Progress = ({ progress: { seq, lastSeq }, stop }) => {
  const { t } = useTranslation();
  return (
    <>
      <ProgressBar
        height={8}
        label={t('ledger.check.checking')}
        progress={lastSeq ? seq / lastSeq : 0}
      />
      <Row spread>
        <Text variant="small" color="muted">
          {lastSeq
            ? t('ledger.check.progress', { seq, lastSeq })
            : t('ledger.check.fetching')}
        </Text>
        <Button
          compact
          variant="secondary"
          label={t('ledger.check.stop')}
          onPress={stop}
        />
      </Row>
    </>
  );
};

const Start = ({ campaignId, stage, checkedSeq, error, start }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const seq = useCampaignTotals(campaignId)?.seq;
  const count = seq - checkedSeq;
  return (
    <>
      <ErrorNotice error={error} />
      <OfflineNotice>{t('ledger.check.offline')}</OfflineNotice>
      <Button
        variant={stage === 'unchecked' ? 'primary' : 'secondary'}
        label={
          stage === 'unchecked'
            ? t('ledger.check.start')
            : t('ledger.check.again')
        }
        disabled={!isOnline}
        onPress={start}
      />
      {count > 0 && stage !== 'faulty' && (
        <Text variant="caption" color="muted" align="center">
          {t('ledger.check.cost', {
            count,
            size: formatBytes(count * ENTRY_BYTES),
          })}
        </Text>
      )}
    </>
  );
};

const LedgerCheck = ({ campaignId }) => {
  const { t } = useTranslation();
  const check = useLedgerCheck(campaignId);
  const { verdict } = check;
  const stage = stageOf(check);
  const time = verdict && formatDateTime(verdict.at);

  return (
    <Card>
      <Row gap={spacing.md}>
        <IconBadge {...LOOKS[stage]} />
        <View aria-live="polite" style={styles.words}>
          <Text role="heading" variant="subheading">
            {t(`ledger.check.${stage}`)}
          </Text>
          {verdict && stage !== 'checking' ? (
            <Text variant="small" color="muted">
              {stage === 'sound' && verdict.seq > 0
                ? t('ledger.check.upTo', { seq: verdict.seq, time })
                : time}
            </Text>
          ) : null}
        </View>
      </Row>
      {stage === 'unchecked' && (
        <Text variant="small" color="muted">
          {t('ledger.check.how')}
        </Text>
      )}
      {stage === 'sound' && <Findings verdict={verdict} />}
      {stage === 'faulty' && (
        <Fault campaignId={campaignId} fault={verdict.fault} />
      )}
      {stage === 'checking' ? (
        <Progress {...check} />
      ) : (
        <Start {...check} campaignId={campaignId} stage={stage} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default memo(LedgerCheck);
