import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Empty, FeedRow } from '../../components';
import { FEED_LENGTH, useCampaignFeed } from '../../live';
import { spacing } from '../../theme';

const LiveFeed = ({ campaignId, isOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = useCampaignFeed(campaignId);

  if (feed.length === 0) {
    return (
      <Empty
        icon="hand-heart-outline"
        title={t('campaign.feed.empty')}
        message={isOpen && t('campaign.feed.beFirst')}
      />
    );
  }
  return (
    <View style={styles.feed}>
      {feed.map(item => (
        <FeedRow key={item.id} item={item} />
      ))}
      {feed.length === FEED_LENGTH && (
        <Button
          variant="secondary"
          label={t('campaign.feed.all')}
          onPress={() =>
            navigation.navigate('CampaignDonations', { campaignId })
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ feed: { gap: spacing.sm } });

export default memo(LiveFeed);
