import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { eastAfricaDate } from '#core/dates.js';
import {
  Card,
  IconButton,
  Loaded,
  Money,
  Row,
  Section,
  Text,
} from '../../components';
import { dashboardQuery } from '../../services/fundraisingService';
import { spacing } from '../../theme';
import { formatDate, formatDay } from '../../utils/dates';
import { countWeeks, weekOf } from './chartWeeks';
import DailyBars from './DailyBars';

const Weeks = ({ daily, hasEnded }) => {
  const { t } = useTranslation();
  const [weeksBack, setWeeksBack] = useState(0);
  const [chosenDate, choose] = useState(null);

  const today = eastAfricaDate();
  const newestDate = daily.at(-1)?.date ?? today;
  // A phone's clock can be behind the server's.
  const lastDate = hasEnded || newestDate > today ? newestDate : today;
  const weekCount = countWeeks(daily, lastDate);
  const days = weekOf(daily, lastDate, weeksBack);
  const chosen = days.find(day => day.date === chosenDate) ?? days.at(-1);

  return (
    <>
      <View accessible>
        <Money amountTzs={chosen.amountTzs} variant="title" />
        <Text variant="small" color="muted">
          {chosen.date === today
            ? t('dashboard.chart.today')
            : formatDate(chosen.date)}{' '}
          · {t('dashboard.chart.donations', { count: chosen.count })}
        </Text>
      </View>
      <DailyBars days={days} chosenDate={chosen.date} onChoose={choose} />
      <Row spread style={styles.pager}>
        <IconButton
          icon="chevron-left"
          label={t('dashboard.chart.earlier')}
          disabled={weeksBack + 1 >= weekCount}
          onPress={() => setWeeksBack(weeksBack + 1)}
        />
        <Text variant="label" align="center">
          {formatDay(days[0].date)} – {formatDate(days.at(-1).date)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('dashboard.chart.later')}
          disabled={weeksBack === 0}
          onPress={() => setWeeksBack(weeksBack - 1)}
        />
      </Row>
    </>
  );
};

const DailyChart = ({ campaign }) => {
  const { t } = useTranslation();
  const dashboard = useQuery(dashboardQuery(campaign.id));
  return (
    <Section title={t('dashboard.chart.title')}>
      <Card>
        <Loaded query={dashboard}>
          {({ daily }) => (
            <Weeks daily={daily} hasEnded={campaign.status === 'ended'} />
          )}
        </Loaded>
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({ pager: { margin: -spacing.sm } });

export default DailyChart;
