import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Icon,
  LiveDot,
  Money,
  ProgressBar,
  Row,
  Text,
} from '../../components';
import useCountingUp from '../../hooks/useCountingUp';
import { useCampaignTotals } from '../../live';
import { spacing } from '../../theme';
import { daysLeft } from '../../utils/dates';

const CountingTotal = ({ amountTzs }) => (
  <Money
    testID="raised"
    variant="display"
    amountTzs={useCountingUp(amountTzs)}
  />
);

const Measure = ({ icon, children }) => (
  <Row gap={6}>
    <Icon name={icon} size={18} color="link" />
    <Text variant="label">{children}</Text>
  </Row>
);

const RaisedSoFar = ({ campaign: { id, goalTzs, endDate }, isOpen }) => {
  const { t } = useTranslation();
  const totals = useCampaignTotals(id);
  if (!totals) return null;
  const { raisedTzs, donorCount } = totals;
  const days = daysLeft(endDate);

  return (
    <Card>
      <View>
        <Row spread wrap gap={spacing.xs} style={styles.heading}>
          <Text variant="label" color="muted">
            {t('campaign.raised')}
          </Text>
          {isOpen && <LiveDot campaignId={id} />}
        </Row>
        <CountingTotal amountTzs={raisedTzs} />
      </View>
      {goalTzs ? (
        <View style={styles.goal}>
          <ProgressBar progress={raisedTzs / goalTzs} height={8} />
          <Row spread>
            <Text variant="small" color="muted">
              {t('campaign.goal', { goalTzs })}
            </Text>
            <Text variant="label" color="money">
              {Math.floor((100 * raisedTzs) / goalTzs)}%
            </Text>
          </Row>
        </View>
      ) : null}
      <Row wrap spread>
        <Measure icon="account-multiple-outline">
          {t('common.donors', { count: donorCount })}
        </Measure>
        {isOpen && (
          <Measure icon="clock-outline">
            {days > 0
              ? t('campaign.daysLeft', { count: days })
              : t('campaign.lastDay')}
          </Measure>
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { minHeight: spacing.xxl },
  goal: { gap: 6 },
});

export default memo(RaisedSoFar);
