import { useTranslation } from 'react-i18next';
import { TOTAL_WORDS } from '#core/ledger/words.js';
import { formatTzs } from '#core/money.js';
import {
  Card,
  Destination,
  Fact,
  Notice,
  QuoteFacts,
  Section,
} from '../../components';
import { formatDateTime } from '../../utils/dates';
import CampaignLink from './CampaignLink';
import Person from './Person';

// Whether earlier withdrawals were accounted for is the best sign of how this one will be.
const TRACK_RECORD = [
  'raisedTzs',
  'withdrawnTzs',
  'spentTzs',
  'awaitingReceiptsTzs',
  'pendingTzs',
  'availableTzs',
];

const WithdrawalCase = ({ item: withdrawal }) => {
  const { t, i18n } = useTranslation();
  const { campaign } = withdrawal;
  return (
    <>
      {withdrawal.warnings.map(warning => (
        <Notice key={warning} tone="warning">
          {t(`staff.warnings.${warning}`)}
        </Notice>
      ))}
      <Card>
        <QuoteFacts quote={withdrawal} netLabel={t('staff.walletGets')}>
          <Fact
            label={t('common.amount')}
            value={formatTzs(withdrawal.amountTzs)}
          />
        </QuoteFacts>
        <Destination wallet={withdrawal.wallet} />
        <Fact label={t('campaign.beneficiary')} value={campaign.beneficiary} />
        <Fact
          label={t('common.status.withdrawal.requested')}
          value={formatDateTime(withdrawal.createdAt)}
        />
      </Card>
      <Section title={t('staff.trackRecord')}>
        <CampaignLink campaign={campaign} tab="ledger" />
        <Card>
          {TRACK_RECORD.map(field => (
            <Fact
              key={field}
              label={TOTAL_WORDS[field][i18n.language]}
              value={formatTzs(campaign.totals[field])}
            />
          ))}
        </Card>
      </Section>
      <Person title={t('campaign.organiser')} person={withdrawal.owner} />
    </>
  );
};

export default WithdrawalCase;
