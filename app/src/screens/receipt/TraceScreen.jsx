import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { TOTAL_WORDS } from '#core/ledger/words.js';
import {
  CampaignStrip,
  Card,
  Loaded,
  Notice,
  Screen,
  Section,
  Text,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { useLanguage } from '../../i18n';
import { donationQuery } from '../../services/donationService';
import { traceQuery } from '../../services/updateService';
import { formatDate } from '../../utils/dates';
import MoneyParts from '../ledger/MoneyParts';
import SpendingRow from '../updates/SpendingRow';
import NothingCredited from './NothingCredited';
import { partsOf, traceSentence } from './traceWords';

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

const Trace = ({ trace }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <>
      <Card>
        <Text variant="heading">{traceSentence(trace)}</Text>
        <MoneyParts
          parts={partsOf(trace).map(field => ({
            field,
            amountTzs: trace[field],
            label: TOTAL_WORDS[field][language],
          }))}
        />
      </Card>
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

export default TraceScreen;
