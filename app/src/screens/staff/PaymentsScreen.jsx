import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { tidyLine } from '#core/text.js';
import { PagedList, Screen, SearchField } from '../../components';
import useDebounced from '../../hooks/useDebounced';
import { paymentsQuery } from '../../services/staffService';
import PaymentCard from './PaymentCard';

const renderPayment = ({ item }) => <PaymentCard payment={item} />;

const PaymentsScreen = ({ route }) => {
  const { t } = useTranslation();
  const [search, setSearch] = useState(route.params?.search ?? '');
  const q = useDebounced(tidyLine(search));
  const payments = useInfiniteQuery(paymentsQuery(q));
  const state = q ? 'none' : 'start';

  return (
    <Screen scroll={false} title={t('staff.payments.title')}>
      <PagedList
        query={q ? payments : undefined}
        renderItem={renderPayment}
        header={
          <SearchField
            label={t('staff.payments.search')}
            value={search}
            onChange={setSearch}
          />
        }
        empty={{
          icon: 'magnify',
          title: t(`staff.payments.${state}.title`),
          message: t(`staff.payments.${state}.message`),
        }}
      />
    </Screen>
  );
};

export default PaymentsScreen;
