import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { regionName } from '#core/regions.js';
import {
  Banner,
  CampaignCover,
  Gradient,
  Icon,
  Row,
  Text,
  Touchable,
} from '../../components';
import { CATEGORY_ICONS } from '../../constants/categories';
import { categoryColors, colors, radius, spacing } from '../../theme';

const Tag = ({ icon, children }) => (
  <Row gap={spacing.xs} style={styles.tag}>
    <Icon name={icon} size={16} color="whiteSoft" />
    <Text variant="label" color="whiteSoft">
      {children}
    </Text>
  </Row>
);

const Backdrop = ({ campaign }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { category, photos } = campaign;

  if (!category)
    return <Banner style={[StyleSheet.absoluteFill, styles.square]} />;
  if (photos.length === 0) {
    return (
      <View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: categoryColors[category].near },
        ]}
      >
        <CampaignCover campaign={campaign} style={styles.art} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('campaign.viewPhotos')}
      onPress={() => navigation.navigate('Viewer', { photos, index: 0 })}
      style={StyleSheet.absoluteFill}
    >
      <CampaignCover campaign={campaign} style={StyleSheet.absoluteFill} />
      <Image
        source={{ uri: photos[0].mediumUrl }}
        style={StyleSheet.absoluteFill}
      />
    </Touchable>
  );
};

const CampaignPhotos = ({ campaign, title }) => {
  const { t, i18n } = useTranslation();
  const { category, region, photos } = campaign;
  return (
    <View style={[styles.top, category && styles.tall]}>
      <Backdrop campaign={campaign} />
      <View style={styles.caption}>
        {category ? (
          <Gradient vertical name="overPhoto" style={StyleSheet.absoluteFill} />
        ) : null}
        <Text role="heading" variant="title" color="white">
          {title}
        </Text>
        {category ? (
          <Row wrap gap={spacing.xs}>
            <Tag icon={CATEGORY_ICONS[category]}>
              {t(`common.category.${category}`)}
            </Tag>
            <Tag icon="map-marker-outline">
              {regionName(region, i18n.language)}
            </Tag>
            {photos.length > 1 && (
              <Tag icon="image-multiple-outline">
                {t('campaign.photos', { count: photos.length })}
              </Tag>
            )}
          </Row>
        ) : null}
      </View>
      <View style={styles.sheetEdge} />
    </View>
  );
};

const styles = StyleSheet.create({
  top: {
    margin: -spacing.lg,
    marginBottom: -spacing.xxl,
    paddingTop: spacing.lg,
    backgroundColor: colors.navy,
  },
  tall: { paddingTop: '46%' },
  square: { borderRadius: 0 },
  art: { width: '100%', aspectRatio: 1.6 },
  caption: {
    gap: spacing.sm,
    paddingTop: 56,
    paddingHorizontal: spacing.lg,
    paddingBottom: radius.sheet + spacing.lg,
    pointerEvents: 'none',
  },
  tag: { marginRight: spacing.md },
  sheetEdge: {
    position: 'absolute',
    right: 0,
    bottom: -1,
    left: 0,
    height: radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
});

export default memo(CampaignPhotos);
