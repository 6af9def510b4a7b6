import { Image, StyleSheet, View } from 'react-native';
import Gradient from '../common/Gradient';
import CategoryArt from './CategoryArt';

/** The artwork lies under the photo, so it also stands in while that loads or cannot. */
const CampaignCover = ({
  campaign,
  category = campaign?.category,
  uri = campaign?.coverUrl ?? campaign?.photos?.[0]?.thumbUrl,
  style,
}) => (
  <View aria-hidden style={[styles.cover, style]}>
    <View style={StyleSheet.absoluteFill}>
      {category ? (
        <CategoryArt category={category} />
      ) : (
        <Gradient style={StyleSheet.absoluteFill} />
      )}
    </View>
    {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
  </View>
);

const styles = StyleSheet.create({ cover: { overflow: 'hidden' } });

export default CampaignCover;
