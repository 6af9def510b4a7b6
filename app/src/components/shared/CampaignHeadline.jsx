import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from '../common/Text';
import OrgBadge from './OrgBadge';
import RegionAndDonors from './RegionAndDonors';

const CampaignHeadline = ({
  campaign: { title, region, donorCount, org },
  children,
}) => (
  <View style={styles.headline}>
    {children}
    <Text variant="subheading" numberOfLines={2}>
      {title}
    </Text>
    <RegionAndDonors region={region} donorCount={donorCount} />
    <OrgBadge org={org} />
  </View>
);

const styles = StyleSheet.create({
  headline: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
});

export default CampaignHeadline;
