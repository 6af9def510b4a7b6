import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AmountField,
  Card,
  FileThumb,
  IconButton,
  Notice,
  Row,
  Text,
  TextField,
  Touchable,
} from '../../components';
import { previewUri } from '../../media';
import { formatBytes, PDF } from '../../media/kinds';
import { UploadFailure, UploadProgress } from '../../media/UploadState';
import { spacing } from '../../theme';
import { inputName } from './updateDraft';

const Preview = ({ file, title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (file.mime === PDF) return <FileThumb />;
  const url = previewUri(file);
  return (
    <Touchable
      aria-label={t('updates.post.look', { title })}
      onPress={() => navigation.navigate('Viewer', { photos: [{ url }] })}
    >
      <FileThumb uri={url} />
    </Touchable>
  );
};

const ReceiptInputs = ({ form, file, number, onRemove }) => {
  const { t } = useTranslation();
  const title = t('updates.post.receipt', { number });
  const refusal = form.errorOf(inputName(file, 'fileKey'));

  return (
    <Card>
      <Row gap={spacing.md}>
        <Preview file={file} title={title} />
        <View style={styles.words}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {[formatBytes(file.bytes), file.mime === PDF && file.name]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <UploadProgress attachment={file} title={title} />
        </View>
        <IconButton
          icon="trash-can-outline"
          color="muted"
          label={t('media.remove', { title })}
          onPress={onRemove}
          style={styles.remove}
        />
      </Row>
      <UploadFailure attachment={file} title={title} />
      {refusal ? (
        <Notice role="alert" tone="danger">
          {refusal}
        </Notice>
      ) : null}
      <AmountField
        label={t('updates.post.amount')}
        {...form.field(inputName(file, 'spentTzs'))}
      />
      <TextField
        optional
        label={t('updates.post.note')}
        placeholder={t('updates.post.noteExample')}
        {...form.field(inputName(file, 'note'))}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, gap: spacing.xs },
  remove: { marginRight: -spacing.sm },
});

export default ReceiptInputs;
