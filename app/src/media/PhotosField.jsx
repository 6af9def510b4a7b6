import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, PhotoGrid } from '../components';
import { spacing } from '../theme';
import FileSources from './FileSources';
import PhotoTile from './PhotoTile';
import { UploadFailure } from './UploadState';
import useAttachments from './useAttachments';

/** A field whose value is a list of attachments. The form that holds it calls `useUploads`. */
const PhotosField = ({
  label,
  value,
  onChange,
  error,
  hint,
  optional,
  disabled,
  max,
  cover,
}) => {
  const { t } = useTranslation();
  const photos = useAttachments(value, onChange);
  const titleAt = at =>
    max === 1 ? label : t('media.photo', { number: at + 1 });

  return (
    <Field
      label={label}
      optional={optional}
      error={error}
      hint={cover && value.length > 1 ? t('media.coverHint') : hint}
      counter={max > 1 && `${value.length}/${max}`}
    >
      <View style={styles.parts}>
        {value.length > 0 && (
          <PhotoGrid>
            {value.map((photo, at) => (
              <PhotoTile
                key={photo.id}
                photo={photo}
                title={titleAt(at)}
                isCover={cover && at === 0}
                onMakeCover={
                  cover && at > 0 && !disabled && (() => photos.putFirst(photo))
                }
                onRemove={!disabled && (() => photos.remove(photo))}
              />
            ))}
          </PhotoGrid>
        )}
        {value.map((photo, at) => (
          <UploadFailure
            key={photo.id}
            attachment={photo}
            title={titleAt(at)}
          />
        ))}
        <FileSources
          kind="photo"
          room={disabled ? 0 : max - value.length}
          onAdd={photos.add}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({ parts: { gap: spacing.sm } });

export default PhotosField;
