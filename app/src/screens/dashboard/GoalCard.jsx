import { useTranslation } from 'react-i18next';
import { formatNumber, formatTzs } from '#core/money.js';
import { Card, Fact, Figures, ProgressBar } from '../../components';
import { useCampaignTotals } from '../../live';
import { daysLeft } from '../../utils/dates';

const GoalCard = ({ campaign: { id, goalTzs, endDate, status } }) => {
  const { t } = useTranslation();
  const { raisedTzs, donorCount } = useCampaignTotals(id);
  const days = Math.max(daysLeft(endDate), 0);
  const figures = [
    {
      label: t('dashboard.reached'),
      value: `${formatNumber(Math.floor((100 * raisedTzs) / goalTzs))}%`,
    },
    {
      label: t('dashboard.donors', { count: donorCount }),
      value: formatNumber(donorCount),
    },
    status !== 'ended' && {
      label: t('dashboard.daysLeft', { count: days }),
      value: days,
    },
  ];
  return (
    <Card>
      <Fact label={t('campaignForm.goal')} value={formatTzs(goalTzs)} />
      <ProgressBar progress={raisedTzs / goalTzs} height={8} />
      <Figures items={figures.filter(Boolean)} />
    </Card>
  );
};

export default GoalCard;
