import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  ConfirmSheet,
  Fact,
  FileThumb,
  Money,
  Row,
  Text,
} from '../../components';
import { previewUri } from '../../media';
import { PDF } from '../../media/kinds';
import { ruledOff, spacing } from '../../theme';
import { totalSpent } from '../../utils/totalSpent';

const Amounts = ({ files, receipts }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.amounts}>
      {files.map((file, at) => (
        <Row key={file.id} gap={spacing.md}>
          <FileThumb uri={file.mime === PDF ? null : previewUri(file)} />
          <View style={styles.words}>
            <Text variant="small" numberOfLines={2}>
              {receipts[at].note ??
                t('updates.post.receipt', { number: at + 1 })}
            </Text>
            <Money color="text" amountTzs={receipts[at].spentTzs} />
          </View>
        </Row>
      ))}
      <View style={styles.total}>
        <Fact strong label={t('updates.confirm.total')}>
          <Money variant="heading" amountTzs={totalSpent(receipts)} />
        </Fact>
      </View>
    </View>
  );
};

const ConfirmUpdate = ({ files, receipts, ...sheet }) => {
  const { t } = useTranslation();
  const kind = receipts.length > 0 ? 'amounts' : 'news';
  return (
    <ConfirmSheet
      title={t(`updates.confirm.${kind}.title`)}
      message={t(`updates.confirm.${kind}.message`)}
      confirmLabel={t('updates.confirm.publish')}
      cancelLabel={t('updates.confirm.back')}
      {...sheet}
    >
      {receipts.length > 0 && <Amounts files={files} receipts={receipts} />}
    </ConfirmSheet>
  );
};

const styles = StyleSheet.create({
  amounts: { gap: spacing.md },
  words: { flex: 1 },
  total: {
    ...ruledOff,
  },
});

export default ConfirmUpdate;
