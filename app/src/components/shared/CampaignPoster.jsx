import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import Card from '../common/Card';
import Text from '../common/Text';
import CampaignCover from './CampaignCover';
import CampaignHeadline from './CampaignHeadline';
import CampaignProgress from './CampaignProgress';

const CampaignPoster = ({ campaign, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      onPress={() =>
        navigation.navigate('Campaign', { campaignId: campaign.id })
      }
      style={[styles.card, style]}
    >
      <CampaignCover campaign={campaign} style={styles.cover} />
      <View style={styles.body}>
        <CampaignHeadline campaign={campaign} />
        <CampaignProgress campaign={campaign} />
      </View>
      <View style={styles.category}>
        <Text variant="caption" color="navy">
          {t(`common.category.${campaign.category}`)}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  cover: {
    height: 136,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  body: { flexGrow: 1, gap: spacing.md, padding: spacing.md },
  category: {
    position: 'absolute',
    top: 10,
    left: 10,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
});

export default memo(CampaignPoster);
