import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { moneyPartsOf, TOTAL_WORDS } from '#core/ledger/words.js';
import { formatNumber, formatTzs } from '#core/money.js';
import {
  Card,
  Fact,
  Figures,
  Money,
  Notice,
  ProgressBar,
  Section,
} from '../../components';
import { useLanguage } from '../../i18n';
import { useCampaignTotals } from '../../live';
import { spacing } from '../../theme';
import { daysLeft } from '../../utils/dates';

export const GoalCard = ({ campaign: { id, goalTzs, endDate, status } }) => {
  const { t } = useTranslation();
  const { raisedTzs, donorCount } = useCampaignTotals(id);
  const figures = [
    {
      label: t('dashboard.reached'),
      value: `${formatNumber(Math.floor((100 * raisedTzs) / goalTzs))}%`,
    },
    { label: t('dashboard.tabs.donors'), value: formatNumber(donorCount) },
    status !== 'ended' && {
      label: t('dashboard.daysLeft'),
      value: Math.max(daysLeft(endDate), 0),
    },
  ];
  return (
    <Card>
      <Fact label={t('campaignForm.goal')} value={formatTzs(goalTzs)} />
      <ProgressBar progress={raisedTzs / goalTzs} height={8} />
      <Figures items={figures.filter(Boolean)} />
    </Card>
  );
};

export const MoneyCard = ({ campaign }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const totals = useCampaignTotals(campaign.id);
  const { raisedTzs, awaitingReceiptsTzs, spentAheadTzs } = totals;
  return (
    <Section title={t('dashboard.whereMoneyIs')}>
      <Card flush>
        <View style={styles.lines}>
          {moneyPartsOf(totals).map(({ field, amountTzs }) => (
            <Fact
              key={field}
              label={TOTAL_WORDS[field][language]}
              value={formatTzs(amountTzs)}
            />
          ))}
        </View>
        <View style={styles.lines}>
          <Fact strong label={TOTAL_WORDS.raisedTzs[language]}>
            <Money amountTzs={raisedTzs} />
          </Fact>
          {spentAheadTzs > 0 && (
            <Fact
              label={TOTAL_WORDS.spentAheadTzs[language]}
              value={formatTzs(spentAheadTzs)}
            />
          )}
          {awaitingReceiptsTzs > 0 && (
            <Notice tone="warning" icon="receipt-text-outline">
              {t('dashboard.receiptsDue', { awaitingReceiptsTzs })}
            </Notice>
          )}
        </View>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  lines: { gap: spacing.md, padding: spacing.lg },
});
