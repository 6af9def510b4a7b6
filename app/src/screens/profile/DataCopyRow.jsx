import { CachesDirectoryPath, unlink } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconRow } from '../../components';
import { wasCancelled } from '../../media/pickers';
import { downloadTo } from '../../services/mediaService';

const saveCopy = async () => {
  const fileName = 'bayana-data.json';
  const path = `${CachesDirectoryPath}/${fileName}`;
  await downloadTo(path, '/me/export');
  try {
    await saveDocuments({
      sourceUris: [`file://${encodeURI(path)}`],
      fileName,
      mimeType: 'application/json',
      copy: true,
    });
  } catch (error) {
    if (!wasCancelled(error)) throw error;
  } finally {
    await unlink(path);
  }
};

const DataCopyRow = () => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <IconRow
        icon="tray-arrow-down"
        tone="neutral"
        title={t('profile.copy.title')}
        subtitle={t('profile.copy.hint')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={t('profile.copy.title')}
        message={t('profile.copy.message')}
        confirmLabel={t('profile.copy.save')}
        onConfirm={saveCopy}
        onClose={() => setAsking(false)}
      />
    </>
  );
};

export default DataCopyRow;
