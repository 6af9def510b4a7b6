import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, Sheet, Text } from '../../components';
import DocumentButtons from '../../media/DocumentButtons';

const FILE = {
  route: '/me/export',
  name: 'bayana-data.json',
  mime: 'application/json',
};

const DataCopyRow = () => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconRow
        icon="tray-arrow-down"
        tone="neutral"
        title={t('profile.copy.title')}
        subtitle={t('profile.copy.hint')}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('profile.copy.title')}
        onClose={() => setOpen(false)}
      >
        <Text color="muted">{t('profile.copy.message')}</Text>
        <DocumentButtons file={FILE} format={t('profile.copy.format')} />
      </Sheet>
    </>
  );
};

export default DataCopyRow;
