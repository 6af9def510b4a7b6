import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { id } from '#core/fields.js';
import { LIMITS } from '#core/limits.js';
import {
  Button,
  CampaignStrip,
  ConfirmSheet,
  ErrorNotice,
  Money,
  Screen,
  showToast,
  StatusChip,
  Text,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import {
  findCampaignByCode,
  settleRemainder,
} from '../../services/staffService';

const SettlementScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useForm({ rules: { code: id } });
  const [campaign, setCampaign] = useState(null);
  const find = form.submit(async ({ code }) =>
    setCampaign(await findCampaignByCode(code)),
  );

  const settle = async () => {
    await settleRemainder(campaign.id);
    showToast(t('staff.settlement.done'));
    navigation.goBack();
  };

  return (
    <Screen
      title={t('staff.settlement.title')}
      footer={
        <Button
          label={t('common.next')}
          loading={form.isSubmitting}
          onPress={find}
        />
      }
    >
      <Text color="muted">
        {t('staff.settlement.about', { minTzs: LIMITS.withdrawalTzs.min })}
      </Text>
      <TextField
        label={t('campaign.code')}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={find}
        {...form.field('code')}
      />
      <ErrorNotice error={form.error} />
      {campaign && (
        <ConfirmSheet
          visible
          variant="money"
          title={t('staff.settlement.title')}
          message={t('staff.settlement.effect')}
          onConfirm={settle}
          onClose={() => setCampaign(null)}
        >
          <CampaignStrip campaign={campaign}>
            <Money amountTzs={campaign.availableTzs} />
            <StatusChip kind="campaign" status={campaign.status} />
          </CampaignStrip>
        </ConfirmSheet>
      )}
    </Screen>
  );
};

export default SettlementScreen;
