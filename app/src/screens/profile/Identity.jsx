import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber, formatTzs } from '#core/money.js';
import { formatPhone } from '#core/phones.js';
import { regionName } from '#core/regions.js';
import {
  Avatar,
  Card,
  Figures,
  GradientHeader,
  Row,
  Text,
} from '../../components';
import useRefreshOnFocus from '../../hooks/useRefreshOnFocus';
import { givingQuery } from '../../services/accountService';
import { spacing } from '../../theme';

/** Who is signed in, over what they have given. */
const Identity = ({ user }) => {
  const { t, i18n } = useTranslation();
  const giving = useQuery(givingQuery);
  useRefreshOnFocus(giving);
  const figure = (name, format) => ({
    label: t(`profile.figures.${name}`, { count: giving.data?.[name] ?? 0 }),
    value: giving.data ? format(giving.data[name]) : '–',
  });
  const place = user.region && regionName(user.region, i18n.language);

  return (
    <>
      <GradientHeader overlap title={t('common.tabs.Profile')}>
        <Row gap={spacing.lg}>
          <Avatar name={user.displayName} size={64} />
          <View style={styles.words}>
            <Text variant="heading" color="white" numberOfLines={2}>
              {user.displayName}
            </Text>
            <Text variant="small" color="white">
              {[formatPhone(user.phone), place].filter(Boolean).join(' · ')}
            </Text>
            {user.email ? (
              <Text variant="small" color="white" numberOfLines={1}>
                {user.email}
              </Text>
            ) : null}
          </View>
        </Row>
      </GradientHeader>
      <Card overlap>
        <Figures
          items={[
            figure('givenTzs', formatTzs),
            figure('donationCount', formatNumber),
            figure('campaignCount', formatNumber),
          ]}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2, paddingRight: spacing.lg },
});

export default Identity;
