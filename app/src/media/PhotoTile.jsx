import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, StatusChip, Touchable } from '../components';
import { colors, radius, sizes, spacing } from '../theme';
import { previewUri } from './attachments';
import { isUploaded } from './uploads';
import { UploadProgress, useUploadError } from './UploadState';

const PhotoTile = ({ photo, title, isCover, onMakeCover, onRemove }) => {
  const { t } = useTranslation();
  const error = useUploadError(photo);
  const Frame = onMakeCover ? Touchable : View;
  return (
    <>
      <Frame
        accessible
        role={onMakeCover ? 'button' : 'img'}
        aria-label={onMakeCover ? t('media.makeCover', { title }) : title}
        {...(onMakeCover && { onPress: onMakeCover })}
        style={styles.fill}
      >
        <Image
          aria-hidden
          resizeMethod="resize"
          source={{ uri: previewUri(photo) }}
          style={styles.fill}
        />
      </Frame>
      {isUploaded(photo) ? (
        isCover && (
          <View style={styles.cover}>
            <StatusChip tone="info" label={t('media.cover')} />
          </View>
        )
      ) : (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          {error ? (
            <Icon name="alert-circle" size={24} color="white" />
          ) : (
            <UploadProgress attachment={photo} title={title} />
          )}
        </View>
      )}
      {onRemove ? (
        <Touchable
          aria-label={t('media.remove', { title })}
          onPress={onRemove}
          style={styles.remove}
        >
          <View style={styles.cross}>
            <Icon name="close" size={16} color="white" />
          </View>
        </Touchable>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    left: spacing.xs,
  },
  veil: {
    justifyContent: 'flex-end',
    padding: spacing.sm,
    backgroundColor: colors.glass,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  cross: {
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});

export default PhotoTile;
