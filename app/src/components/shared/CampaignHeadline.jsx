import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { regionName } from '#core/regions.js';
import { spacing } from '../../theme';
import Text from '../common/Text';
import OrgBadge from './OrgBadge';

const CampaignHeadline = ({
  campaign: { title, region, donorCount, org },
  children,
}) => {
  const { t, i18n } = useTranslation();
  return (
    <View style={styles.headline}>
      {children}
      <Text variant="subheading" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {regionName(region, i18n.language)} ·{' '}
        {t('common.donors', { count: donorCount })}
      </Text>
      <OrgBadge org={org} />
    </View>
  );
};

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});

export default CampaignHeadline;
