import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatTzs } from '#core/money.js';
import { Button, Card, Fact, Notice } from '../../components';
import { formatDateTime } from '../../utils/dates';
import CampaignLink from './CampaignLink';

const AMOUNTS = ['reportedTzs', 'expectedTzs', 'availableTzs'];

const ExceptionCase = ({ item: exception }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, reference, providerRef, reportedStatus, campaign } = exception;
  return (
    <>
      <Notice tone="warning" title={t(`staff.exceptions.${kind}.title`)}>
        {t(`staff.exceptions.${kind}.advice`)}
      </Notice>
      <Card>
        <Fact
          label={t(`staff.kinds.${exception.paymentKind}`)}
          value={reference}
        />
        {providerRef ? (
          <Fact label={t('staff.providerRef')} value={providerRef} />
        ) : null}
        {reportedStatus ? (
          <Fact
            label={t('staff.aggregatorSays')}
            value={t(`staff.says.${reportedStatus}`)}
          />
        ) : null}
        {AMOUNTS.filter(field => Number.isFinite(exception[field])).map(
          field => (
            <Fact
              key={field}
              label={t(`staff.amounts.${field}`)}
              value={formatTzs(exception[field])}
            />
          ),
        )}
        <Fact
          label={t('staff.opened')}
          value={formatDateTime(exception.createdAt)}
        />
      </Card>
      {campaign && (
        <>
          <CampaignLink campaign={campaign} tab="ledger" />
          <Button
            variant="secondary"
            icon="magnify"
            label={t('staff.openPayment')}
            onPress={() =>
              navigation.navigate('StaffPayments', { search: reference })
            }
          />
        </>
      )}
    </>
  );
};

export default ExceptionCase;
