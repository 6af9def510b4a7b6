import { useTranslation } from 'react-i18next';
import { addDays, eastAfricaDate } from '#core/dates.js';
import { LIMITS } from '#core/limits.js';
import { AmountField, DateField, Pills, WalletPicker } from '../../components';

const USUAL_DAYS = [14, 30, 90];

const GoalStep = ({ form, isLocked }) => {
  const { t } = useTranslation();
  const today = eastAfricaDate();
  const endDate = form.field('endDate');
  return (
    <>
      <AmountField
        large
        label={t('campaignForm.goal')}
        hint={t('campaignForm.goalHint', LIMITS.goalTzs)}
        {...form.field('goalTzs')}
      />
      <DateField
        label={t('campaignForm.endDate')}
        placeholder={t('campaignForm.chooseDate')}
        min={isLocked ? today : addDays(today, LIMITS.campaignDays.min)}
        max={addDays(today, LIMITS.campaignDays.max)}
        {...endDate}
      />
      <Pills
        fill
        label={t('campaignForm.fromToday')}
        options={USUAL_DAYS.map(days => ({
          value: addDays(today, days),
          label: t('campaignForm.days', { days }),
        }))}
        value={endDate.value}
        onChange={endDate.onChange}
      />
      <WalletPicker
        label={t('campaignForm.wallet')}
        {...form.field('payoutWalletId')}
      />
    </>
  );
};

export default GoalStep;
