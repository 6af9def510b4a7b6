import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '#core/money.js';
import {
  Avatar,
  Card,
  Figures,
  GradientHeader,
  IconButton,
  Money,
  Row,
  Text,
} from '../../components';
import { colors, spacing } from '../../theme';
import { OrgChip } from './OrgStanding';

const OrgHeader = ({ org, isManager }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { raisedTzs, campaignCount, donorCount } = org.totals;
  return (
    <View style={styles.edgeToEdge}>
      <GradientHeader
        overlap
        action={
          isManager && (
            <IconButton
              onDark
              icon="pencil-outline"
              label={t('orgs.form.editTitle')}
              onPress={() => navigation.navigate('OrgForm', { orgId: org.id })}
            />
          )
        }
      >
        <Row gap={spacing.lg}>
          <Avatar name={org.name} uri={org.logoUrl} size={68} />
          <View style={styles.words}>
            <Text
              role="heading"
              variant="heading"
              color="white"
              style={styles.name}
            >
              {org.name}
            </Text>
            <OrgChip org={org} />
          </View>
        </Row>
      </GradientHeader>
      <Card overlap>
        <View accessible style={styles.raised}>
          <Money amountTzs={raisedTzs} variant="title" />
          <Text variant="caption" color="muted">
            {t('orgs.raised')}
          </Text>
        </View>
        <Figures
          items={[
            {
              label: t('orgs.campaigns', { count: campaignCount }),
              value: formatNumber(campaignCount),
            },
            {
              label: t('orgs.donors', { count: donorCount }),
              value: formatNumber(donorCount),
            },
          ]}
        />
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginTop: -spacing.lg, marginHorizontal: -spacing.lg },
  words: { flex: 1, gap: spacing.sm },
  name: { marginRight: spacing.xxl },
  raised: {
    alignItems: 'center',
    paddingBottom: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
});

export default OrgHeader;
