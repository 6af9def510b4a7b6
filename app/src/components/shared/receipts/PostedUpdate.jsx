import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { totalSpent } from '../../../utils/totalSpent';
import Card from '../../common/Card';
import Fact from '../../common/Fact';
import Money from '../../common/Money';
import { Notice } from '../../common/Notice';
import PhotoGrid from '../../common/PhotoGrid';
import Text from '../../common/Text';
import Touchable from '../../common/Touchable';
import SpendingRow from './SpendingRow';

// By the number of photos, so that the rows come out full.
const GRIDS = {
  1: { columns: 1, aspectRatio: 3 / 2 },
  2: { columns: 2 },
  4: { columns: 2, aspectRatio: 3 / 2 },
};

const Photos = ({ photos }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const version = photos.length === 1 ? 'mediumUrl' : 'thumbUrl';
  return (
    <PhotoGrid {...GRIDS[photos.length]}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.key}
          aria-label={t('media.photo', { number: index + 1 })}
          onPress={() => navigation.navigate('Viewer', { photos, index })}
          style={styles.fill}
        >
          <Image
            aria-hidden
            source={{ uri: photo[version] }}
            style={styles.fill}
          />
        </Touchable>
      ))}
    </PhotoGrid>
  );
};

const PostedUpdate = ({ update: { text, photos, receipts, hidden } }) => {
  const { t } = useTranslation();
  const counted = receipts.filter(({ voided }) => !voided);
  return (
    <Card>
      {hidden && (
        <Notice tone="danger" icon="eye-off-outline">
          {t('updates.hidden')}
        </Notice>
      )}
      <Text selectable>{text}</Text>
      {photos.length > 0 && <Photos photos={photos} />}
      {receipts.length > 0 && (
        <View style={styles.receipts}>
          {receipts.map(receipt => (
            <SpendingRow key={receipt.id} inset receipt={receipt} />
          ))}
        </View>
      )}
      {counted.length > 1 && (
        <Fact label={t('updates.total', { count: counted.length })}>
          <Money color="text" amountTzs={totalSpent(counted)} />
        </Fact>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  receipts: { gap: spacing.sm },
});

export default PostedUpdate;
