import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MONEY_PARTS } from '#core/ledger/words.js';
import { formatNumber } from '#core/money.js';
import {
  CampaignStrip,
  Card,
  Loaded,
  Money,
  MoneyBar,
  Notice,
  Screen,
  Section,
  SpendingRow,
  Text,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { donationQuery } from '../../services/donationService';
import { traceQuery } from '../../services/updateService';
import { formatDate } from '../../utils/dates';
import NothingCredited from './NothingCredited';

const Shares = ({ title, about, shares }) =>
  shares.length > 0 && (
    <Section title={title}>
      {about ? (
        <Text variant="small" color="muted">
          {about}
        </Text>
      ) : null}
      {shares.map(({ receiptId, amountTzs, ...receipt }) => (
        <SpendingRow
          key={receiptId}
          receipt={{ ...receipt, id: receiptId }}
          shareTzs={amountTzs}
        />
      ))}
    </Section>
  );

/** Reads down as one sentence: "Of your TSh 10,000, 6,200 paid for these 2 receipts, …" */
const Split = ({ trace }) => {
  const { t } = useTranslation();
  const parts = MONEY_PARTS.filter(field => trace[field] > 0).map(field => ({
    field,
    amountTzs: trace[field],
  }));
  return (
    <Card>
      <View accessible>
        <Text variant="label" color="muted">
          {t('receipt.trace.ofYour')}
        </Text>
        <Money variant="display" color="text" amountTzs={trace.amountTzs} />
      </View>
      <MoneyBar parts={parts}>
        {({ field, amountTzs }) => (
          <Text testID="trace-part" style={styles.part}>
            <Text variant="subheading">{formatNumber(amountTzs)}</Text>{' '}
            {t(`receipt.trace.parts.${field}`, { count: trace.spent.length })}
          </Text>
        )}
      </MoneyBar>
    </Card>
  );
};

const Trace = ({ trace }) => {
  const { t } = useTranslation();
  return (
    <>
      <Split trace={trace} />
      <Shares title={t('receipt.trace.paidFor')} shares={trace.spent} />
      <Shares
        title={t('receipt.trace.ahead')}
        about={t('receipt.trace.aheadAbout')}
        shares={trace.spentAhead}
      />
      {trace.spent.length + trace.spentAhead.length === 0 && (
        <Notice icon="bell-outline" title={t('receipt.trace.noReceipts')}>
          {t('receipt.trace.noReceiptsAbout')}
        </Notice>
      )}
      <Notice tone="neutral" title={t('receipt.trace.how')}>
        {t('receipt.trace.howAbout', { seq: trace.seq })}
      </Notice>
    </>
  );
};

const TraceScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { donationId } = route.params;
  const donation = useQuery({ ...donationQuery(donationId), staleTime: 0 });
  const trace = useQuery({ ...traceQuery(donationId), staleTime: 0 });
  useRefreshOnFocus(donation);
  useRefreshOnFocus(trace);

  return (
    <Screen
      title={t('receipt.trace.title')}
      onRefresh={() => Promise.all([donation.refetch(), trace.refetch()])}
    >
      <Loaded query={donation}>
        {({ status, campaign, campaignId, settledAt }) =>
          status === 'succeeded' ? (
            <>
              <CampaignStrip
                campaign={campaign}
                onPress={() =>
                  navigation.navigate('Campaign', { campaignId, tab: 'ledger' })
                }
              >
                <Text variant="small" color="muted">
                  {t('receipt.trace.given', { date: formatDate(settledAt) })}
                </Text>
              </CampaignStrip>
              <Loaded query={trace}>{data => <Trace trace={data} />}</Loaded>
            </>
          ) : (
            <NothingCredited donation={donation.data} />
          )
        }
      </Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({ part: { lineHeight: 20 } });

export default TraceScreen;
