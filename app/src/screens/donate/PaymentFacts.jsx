import { useTranslation } from 'react-i18next';
import { NETWORKS } from '#core/networks.js';
import { formatPhone } from '#core/phones.js';
import { CampaignStrip, Card, Fact, Money } from '../../components';
import { formatDateTime } from '../../utils/dates';

/** What a donor reads out to support. Before the server has answered, only what they typed is known. */
const PaymentFacts = ({
  payment: {
    campaign,
    amountTzs,
    network,
    payerPhone,
    reference,
    createdAt,
    supportContact,
  },
}) => {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <Fact label={t('common.amount')}>
          <Money amountTzs={amountTzs} color="text" />
        </Fact>
        <Fact label={NETWORKS[network].name} value={formatPhone(payerPhone)} />
        {createdAt ? (
          <Fact
            label={t('donate.facts.started')}
            value={formatDateTime(createdAt)}
          />
        ) : null}
        {reference ? (
          <Fact label={t('donate.facts.reference')} value={reference} />
        ) : null}
        {supportContact ? (
          <Fact label={t('donate.facts.support')} value={supportContact} />
        ) : null}
      </Card>
      {campaign && <CampaignStrip campaign={campaign} />}
    </>
  );
};

export default PaymentFacts;
