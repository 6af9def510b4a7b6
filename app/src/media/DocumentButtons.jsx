import {
  CachesDirectoryPath,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Share from 'react-native-share';
import {
  Button,
  ButtonRow,
  ErrorNotice,
  Notice,
  OfflineNotice,
} from '../components';
import useOnline from '../hooks/useOnline';
import { downloadTo } from '../services/mediaService';
import { onSignOut } from '../store/session';
import { spacing } from '../theme';
import { wasCancelled } from './pickers';

// On Android, other apps can be handed files from the caches only.
const FOLDER = `${CachesDirectoryPath}/documents`;

onSignOut(() => unlink(FOLDER));

const download = async ({ route, name }) => {
  await mkdir(FOLDER);
  await downloadTo(`${FOLDER}/${name}`, route);
  return encodeURI(`file://${FOLDER}/${name}`);
};

const save = async file => {
  const [{ error }] = await saveDocuments({
    sourceUris: [await download(file)],
    fileName: file.name,
    mimeType: file.mime,
    copy: true,
  });
  if (error) throw new Error(error);
  return { savedName: file.name };
};

const share = async file =>
  Share.open({
    url: await download(file),
    type: file.mime,
    failOnCancel: false,
  });

/** Save and Share for a `file` that the server makes: `{route, name, mime}`. */
const DocumentButtons = ({ file, format, disabled }) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { mutate, isPending, variables, data, error } = useMutation({
    mutationFn: handOver => handOver(file),
  });
  const buttonFor = handOver => ({
    loading: isPending && variables === handOver,
    disabled: disabled || isPending || !isOnline,
    onPress: () => mutate(handOver),
    style: styles.button,
  });

  return (
    <>
      <OfflineNotice>{t('media.document.offline')}</OfflineNotice>
      {error && !wasCancelled(error) && <ErrorNotice error={error} />}
      {data?.savedName === file.name && (
        <Notice role="status" aria-live="polite" tone="success">
          {t('media.document.saved')}
        </Notice>
      )}
      <ButtonRow>
        <Button
          variant="secondary"
          icon="tray-arrow-down"
          label={t('media.document.save', { format })}
          {...buttonFor(save)}
        />
        <Button
          icon="share-variant-outline"
          label={t('media.document.share', { format })}
          {...buttonFor(share)}
        />
      </ButtonRow>
    </>
  );
};

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});

export default DocumentButtons;
