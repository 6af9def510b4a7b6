import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MoneyPicture, Pills, Section, SpendingRow } from '../../components';
import { entriesQuery } from '../../services/ledgerService';
import { receiptsQuery } from '../../services/updateService';
import { spacing } from '../../theme';
import Downloads from './Downloads';
import EntryRow from './EntryRow';
import LedgerCheck from './LedgerCheck';

const ROWS = {
  entries: {
    keyExtractor: entry => String(entry.seq),
    renderItem: ({ item }) => <EntryRow entry={item} />,
  },
  receipts: { renderItem: ({ item }) => <SpendingRow receipt={item} /> },
};

const useLedgerTab = (campaign, isOpen) => {
  const { t } = useTranslation();
  const [listed, setListed] = useState('entries');
  const queries = {
    entries: useInfiniteQuery({
      ...entriesQuery(campaign.id),
      enabled: isOpen && listed === 'entries',
    }),
    receipts: useInfiniteQuery({
      ...receiptsQuery(campaign.id),
      enabled: isOpen && listed === 'receipts',
    }),
  };

  return {
    ...ROWS[listed],
    query: queries[listed],
    gap: spacing.sm,
    empty: {
      icon: 'receipt-text-outline',
      title: t(`ledger.${listed}.emptyTitle`),
      message: t(`ledger.${listed}.emptyMessage`),
    },
    header: (
      <>
        <MoneyPicture campaignId={campaign.id} />
        <LedgerCheck campaignId={campaign.id} />
        <Downloads campaign={campaign} />
        <Section title={t('ledger.record')}>
          <Pills
            label={t('ledger.record')}
            options={Object.keys(ROWS).map(value => ({
              value,
              label: t(`ledger.${value}.title`),
            }))}
            value={listed}
            onChange={setListed}
          />
        </Section>
      </>
    ),
  };
};

export default useLedgerTab;
