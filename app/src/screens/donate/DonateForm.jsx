import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIMITS } from '#core/limits.js';
import {
  Button,
  CampaignStrip,
  DiscardGuard,
  ErrorNotice,
  Icon,
  NetworkField,
  Notice,
  OfflineNotice,
  OrgBadge,
  PhoneField,
  Row,
  Screen,
  Text,
  TextField,
  Toggle,
} from '../../components';
import useOnline from '../../hooks/useOnline';
import { stateOf } from '../../services/campaignService';
import { spacing } from '../../theme';
import AmountChoice from './AmountChoice';
import EarlierAttemptNotice from './EarlierAttemptNotice';
import useDonateForm from './useDonateForm';

const anonymityHint = (viewer, isAnonymous) => {
  if (viewer?.hasDonated && viewer.lastAnonymous !== isAnonymous)
    return 'donate.anonymous.changed';
  return isAnonymous ? 'donate.anonymous.on' : 'donate.anonymous.off';
};

const DonateForm = ({ campaign, earlier, onPay }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const form = useDonateForm(campaign, earlier);
  const { amountTzs } = form.clean;
  const isOpen = stateOf(campaign) === 'active';

  const footer = (
    <>
      <OfflineNotice>{t('donate.offline')}</OfflineNotice>
      {!isOpen && <Notice tone="warning">{t('donate.closed')}</Notice>}
      <ErrorNotice error={form.error} />
      <Button
        variant="money"
        label={
          amountTzs ? t('donate.payAmount', { amountTzs }) : t('donate.pay')
        }
        disabled={!amountTzs || !isOnline || !isOpen}
        loading={form.isSubmitting}
        onPress={form.submit(onPay)}
      />
      <Row gap={spacing.xs} style={styles.assurance}>
        <Icon name="lock-outline" size={14} />
        <Text variant="caption" color="muted">
          {t('donate.noPin')}
        </Text>
      </Row>
    </>
  );

  return (
    <Screen title={t('donate.title')} footer={footer}>
      <CampaignStrip campaign={campaign}>
        <OrgBadge org={campaign.org} />
      </CampaignStrip>
      {earlier && <EarlierAttemptNotice attempt={earlier} />}
      <AmountChoice form={form} />
      <PhoneField
        label={t('donate.payerPhone')}
        {...form.field('payerPhone')}
        onChange={form.changePhone}
      />
      <NetworkField {...form.field('network')} />
      <Toggle
        icon="incognito"
        label={t('donate.anonymous.label')}
        hint={t(anonymityHint(campaign.viewer, form.values.anonymous))}
        {...form.field('anonymous')}
      />
      <TextField
        multiline
        optional
        label={t('donate.message.label')}
        hint={t('donate.message.hint')}
        max={LIMITS.message.max}
        style={styles.message}
        {...form.field('message')}
      />
      <DiscardGuard when={form.isDirty && Boolean(form.values.message)} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  assurance: { justifyContent: 'center' },
  message: { minHeight: 80 },
});

export default DonateForm;
