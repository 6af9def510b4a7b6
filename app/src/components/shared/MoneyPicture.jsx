import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moneyPartsOf, TOTAL_HINTS, TOTAL_WORDS } from '#core/ledger/words.js';
import { useLanguage } from '../../i18n';
import { useCampaignTotals } from '../../live';
import { colors, radius, ruledOff, spacing } from '../../theme';
import Card from '../common/Card';
import Money from '../common/Money';
import { Notice } from '../common/Notice';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';
import MoneyBar from './MoneyBar';

const MoneyLine = ({ testID, label, hint, amountTzs }) => (
  <View accessible>
    <Row spread style={styles.figure}>
      <Text variant="label">{label}</Text>
      <Money
        testID={testID}
        variant="label"
        color={amountTzs === 0 ? 'muted' : 'text'}
        amountTzs={amountTzs}
      />
    </Row>
    {hint ? (
      <Text variant="small" color="muted">
        {hint}
      </Text>
    ) : null}
  </View>
);

const MoneyPicture = ({ campaignId }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const totals = useCampaignTotals(campaignId);
  if (!totals) return null;

  const lineFor = field => ({
    testID: field,
    amountTzs: totals[field],
    label: TOTAL_WORDS[field][language],
    hint: TOTAL_HINTS[field][language],
  });
  const parts = moneyPartsOf(totals)
    .filter(({ field, amountTzs }) => field !== 'pendingTzs' || amountTzs > 0)
    .map(part => ({
      ...lineFor(part.field),
      ...part,
      testID: `part-${part.field}`,
      label: part.words[language],
    }));

  return (
    <Section title={t('ledger.picture')}>
      <Card>
        <View accessible>
          <Text variant="label" color="muted">
            {TOTAL_WORDS.raisedTzs[language]}
          </Text>
          <Money
            testID="raisedTzs"
            variant="title"
            color="text"
            amountTzs={totals.raisedTzs}
          />
        </View>
        <MoneyBar parts={parts}>{part => <MoneyLine {...part} />}</MoneyBar>
        {totals.availableTzs < 0 && (
          <Notice tone="warning">{t('ledger.overdrawn')}</Notice>
        )}
        {totals.spentAheadTzs > 0 && (
          <View style={styles.ahead}>
            <MoneyLine {...lineFor('spentAheadTzs')} />
          </View>
        )}
        <View style={styles.sums}>
          <MoneyLine {...lineFor('withdrawnTzs')} hint={null} />
          <MoneyLine {...lineFor('spentTzs')} hint={null} />
          <MoneyLine
            {...lineFor('undocumentedTzs')}
            {...(totals.awaitingReceiptsTzs === 0 && {
              hint: totals.undocumentedTzs > 0 && t('ledger.onlyFees'),
            })}
          />
        </View>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  figure: { alignItems: 'flex-start', paddingTop: 1 },
  ahead: {
    padding: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.money,
    borderRadius: radius.md,
  },
  sums: {
    gap: spacing.sm,
    ...ruledOff,
  },
});

export default memo(MoneyPicture);
