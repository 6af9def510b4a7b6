import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { describeProblem } from '#core/problems.js';
import {
  Card,
  DateField,
  IconRow,
  RadioCards,
  Sheet,
  Text,
} from '../../components';
import { useLanguage } from '../../i18n';
import DocumentButtons from '../../media/DocumentButtons';
import { ledgerSheet, statement } from '../../services/ledgerService';
import { PERIODS } from './periods';

const FURTHEST_BACK_DAYS = 10 * 365;

const StatementSheet = ({ campaign, onClose }) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = eastAfricaDate();
  const range = { min: addDays(today, -FURTHEST_BACK_DAYS), max: today };
  const [choice, setChoice] = useState('all');
  const [dates, setDates] = useState(PERIODS.thisMonth(today));
  const isChosen = choice === 'chosen';
  const isBackwards = isChosen && dates.to < dates.from;

  return (
    <Sheet
      visible
      title={t('ledger.statement.title')}
      onClose={onClose}
      footer={
        <DocumentButtons
          format="PDF"
          file={statement(campaign, isChosen ? dates : PERIODS[choice](today))}
          disabled={isBackwards}
        />
      }
    >
      <Text color="muted">{t('ledger.statement.about')}</Text>
      <RadioCards
        label={t('ledger.statement.period')}
        columns={2}
        options={[...Object.keys(PERIODS), 'chosen'].map(value => ({
          value,
          label: t(`ledger.statement.periods.${value}`),
        }))}
        value={choice}
        onChange={setChoice}
      />
      {isChosen && (
        <>
          <DateField
            label={t('ledger.statement.from')}
            value={dates.from}
            {...range}
            onChange={from => setDates({ ...dates, from })}
          />
          <DateField
            label={t('ledger.statement.to')}
            value={dates.to}
            {...range}
            error={
              isBackwards && describeProblem({ code: 'date_order' }, language)
            }
            onChange={to => setDates({ ...dates, to })}
          />
        </>
      )}
    </Sheet>
  );
};

const Downloads = ({ campaign }) => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(null);
  const close = () => setOpen(null);
  return (
    <>
      <Card flush>
        <IconRow
          icon="file-document-outline"
          title={t('ledger.statement.title')}
          subtitle={t('ledger.statement.hint')}
          onPress={() => setOpen('statement')}
        />
        <IconRow
          icon="table-large"
          title={t('ledger.sheet.title')}
          subtitle={t('ledger.sheet.hint')}
          onPress={() => setOpen('sheet')}
        />
      </Card>
      {open === 'statement' && (
        <StatementSheet campaign={campaign} onClose={close} />
      )}
      {open === 'sheet' && (
        <Sheet
          visible
          title={t('ledger.sheet.title')}
          onClose={close}
          footer={<DocumentButtons format="CSV" file={ledgerSheet(campaign)} />}
        >
          <Text color="muted">{t('ledger.sheet.about')}</Text>
        </Sheet>
      )}
    </>
  );
};

export default memo(Downloads);
