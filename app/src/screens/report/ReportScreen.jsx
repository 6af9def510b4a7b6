import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { oneOf, optional, text } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import {
  Button,
  DiscardGuard,
  Empty,
  ErrorNotice,
  OfflineNotice,
  RadioCards,
  Screen,
  Text,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import useOnline from '../../hooks/useOnline';
import { sendReport } from '../../services/reportService';

const CONCERNS = ['untrue', 'misuse', 'privacy', 'harmful', 'other'];

// The concern's own words lead the reason that is sent, and need room within its limit.
const DETAILS_MAX = LIMITS.reason.max - 100;
const detailsRule = text({ min: 1, max: DETAILS_MAX, multiline: true });

const ReportScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [isSent, setSent] = useState(false);
  const [value, set] = useState({});
  const needsDetails = value.concern === 'other';
  const form = useForm({
    rules: {
      concern: oneOf(CONCERNS),
      details: needsDetails ? detailsRule : optional(detailsRule),
    },
    draft: { value, set },
  });
  const title = t(`report.title.${params.targetType}`);
  const wordsOf = concern => t(`report.concerns.${concern}`);

  const send = form.submit(async ({ concern, details }) => {
    const lines = [!needsDetails && wordsOf(concern), details];
    await sendReport({ ...params, reason: lines.filter(Boolean).join('\n') });
    setSent(true);
  });

  if (isSent) {
    return (
      <Screen
        title={title}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        <Empty
          icon="check-bold"
          tone="success"
          title={t('report.sent.title')}
          message={t('report.sent.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <OfflineNotice>{t('report.offline')}</OfflineNotice>
          <ErrorNotice error={form.error} />
          <Button
            label={t('report.send')}
            loading={form.isSubmitting}
            disabled={!isOnline}
            onPress={send}
          />
        </>
      }
    >
      <Text color="muted">{t('report.intro')}</Text>
      <RadioCards
        label={t('report.concern')}
        options={CONCERNS.map(concern => ({
          value: concern,
          label: wordsOf(concern),
        }))}
        {...form.field('concern')}
      />
      <TextField
        multiline
        optional={!needsDetails}
        label={t('report.details')}
        max={DETAILS_MAX}
        {...form.field('details')}
      />
      <DiscardGuard when={form.isDirty && Boolean(value.details)} />
    </Screen>
  );
};

export default ReportScreen;
