import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeFault, NOT_PROVED } from '#core/ledger/words.js';
import { Icon, Notice, Row, Text } from '../../components';
import { useLanguage } from '../../i18n';
import Fingerprint from './Fingerprint';

export const Fault = ({ campaignId, fault }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Notice
      role="alert"
      tone="danger"
      title={describeFault(fault, language)}
      action={{
        label: t('ledger.check.report'),
        icon: 'flag-outline',
        onPress: () =>
          navigation.navigate('Report', {
            targetType: 'campaign',
            targetId: campaignId,
          }),
      }}
    >
      {t('ledger.check.advice')}
    </Notice>
  );
};

export const Findings = ({ verdict: { seq, hash, fromSeq, receiptCount } }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const findings = [
    t('ledger.check.chain', { count: seq }),
    fromSeq > 0 && t('ledger.check.asBefore', { count: seq - fromSeq }),
    t('ledger.check.totals'),
    receiptCount > 0 && t('ledger.check.receipts', { count: receiptCount }),
  ];
  return (
    <>
      {findings.filter(Boolean).map(finding => (
        <Row key={finding} style={styles.finding}>
          <Icon name="check" size={18} color="money" />
          <Text variant="small">{finding}</Text>
        </Row>
      ))}
      <Fingerprint label={t('ledger.check.head', { seq })} hash={hash} />
      <Text variant="small" color="muted">
        {NOT_PROVED[language]}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({ finding: { alignItems: 'flex-start' } });
