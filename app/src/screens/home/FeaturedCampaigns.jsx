import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { CampaignPoster, Section } from '../../components';
import { spacing } from '../../theme';

const renderCampaign = ({ item }) => (
  <CampaignPoster campaign={item} style={styles.card} />
);

const FeaturedCampaigns = ({ campaigns }) => {
  const { t } = useTranslation();
  if (campaigns.length === 0) return null;
  return (
    <Section title={t('home.featured')}>
      {campaigns.length === 1 ? (
        <CampaignPoster campaign={campaigns[0]} />
      ) : (
        <FlatList
          horizontal
          data={campaigns}
          renderItem={renderCampaign}
          initialNumToRender={2}
          windowSize={2}
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.cards}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  // The strip reaches past the margins, and leaves room for the cards' shadows.
  strip: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  cards: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  card: { width: 264, marginRight: spacing.md },
});

export default FeaturedCampaigns;
