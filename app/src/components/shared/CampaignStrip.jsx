import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme';
import { titleOf } from '../../utils/campaignTitle';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';
import CampaignCover from './CampaignCover';

const CampaignStrip = ({ campaign, onPress, children }) => (
  <Card onPress={onPress} style={styles.strip}>
    <CampaignCover campaign={campaign} style={styles.cover} />
    <View style={styles.words}>
      <Text variant="subheading" numberOfLines={2}>
        {titleOf(campaign)}
      </Text>
      {children}
    </View>
    {onPress ? <Icon name="chevron-right" /> : null}
  </Card>
);

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  cover: { width: 52, height: 52, borderRadius: radius.sm },
  words: { flex: 1, gap: 2 },
});

export default CampaignStrip;
