import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '#core/dates.js';
import useNow from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatAgo } from '../../utils/dates';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Money from '../common/Money';
import Row from '../common/Row';
import Text from '../common/Text';

const FeedRow = ({ item }) => {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  return (
    <Card accessible style={styles.card}>
      <Row gap={spacing.md}>
        <Avatar name={item.donorName} />
        <View style={styles.donor}>
          <Text variant="subheading" numberOfLines={2}>
            {item.donorName ?? t('common.anonymous')}
          </Text>
          <Row spread wrap gap={2}>
            <Money
              amountTzs={item.amountTzs}
              variant="subheading"
              style={styles.amount}
            />
            <Text variant="caption" color="muted">
              {formatAgo(item.at, now)}
            </Text>
          </Row>
        </View>
      </Row>
      {item.message ? (
        <Text variant="small" color="muted">
          “{item.message}”
        </Text>
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  amount: { marginRight: spacing.sm },
  donor: { flex: 1, gap: 2 },
});

// A row that moves down the feed arrives as a new object, and only these can have changed.
const isSameRow = ({ item: a }, { item: b }) =>
  a.id === b.id && a.donorName === b.donorName && a.message === b.message;

export default memo(FeedRow, isSameRow);
