import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import {
  Card,
  Fact,
  IconBadge,
  IconRow,
  Loaded,
  Notice,
  Screen,
  showError,
  SpentAmount,
  Text,
} from '../../components';
import { receiptQuery } from '../../services/updateService';
import { spacing } from '../../theme';
import { formatDate, formatDateTime } from '../../utils/dates';
import Picture from './Picture';
import SpendingActions from './SpendingActions';

const Standing = ({ receipt }) => {
  const { t } = useTranslation();
  const { voided, voidedAt, voidReason, correctedToTzs, correctsId } = receipt;
  if (!voided)
    return correctsId ? (
      <Notice>{t('updates.spending.replaces')}</Notice>
    ) : null;

  const date = formatDate(voidedAt);
  return (
    <Notice
      tone="danger"
      icon="cancel"
      title={
        correctedToTzs
          ? t('updates.spending.corrected', { correctedToTzs, date })
          : t('updates.spending.voided', { date })
      }
    >
      {voidReason}
    </Notice>
  );
};

const File = ({ receipt: { url, mediumUrl, takenDown } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (takenDown) {
    return (
      <Notice
        tone="neutral"
        icon="eye-off-outline"
        title={t('updates.spending.takenDown')}
      >
        {t('updates.spending.takenDownAbout')}
      </Notice>
    );
  }
  if (!mediumUrl) {
    return (
      <Card flush>
        <IconRow
          icon="file-pdf-box"
          title={t('updates.spending.openPdf')}
          subtitle={t('updates.spending.openPdfHint')}
          onPress={() => Linking.openURL(url).catch(showError)}
        />
      </Card>
    );
  }
  return (
    <Card
      label={t('updates.spending.enlarge')}
      onPress={() =>
        navigation.navigate('Viewer', { photos: [{ url, mediumUrl }] })
      }
      style={styles.paper}
    >
      <Picture uri={mediumUrl} style={styles.picture} />
      <View style={styles.enlarge}>
        <IconBadge icon="magnify-plus-outline" tone="neutral" />
      </View>
    </Card>
  );
};

/** One receipt for spending. `known` is the record from the list, which also serves offline. */
const SpendingScreen = ({ route }) => {
  const { t } = useTranslation();
  const { receiptId, known } = route.params;
  const query = useQuery({
    ...receiptQuery(receiptId),
    initialData: known,
    staleTime: 0,
  });

  return (
    <Screen title={t('updates.spending.title')} onRefresh={query.refetch}>
      <Loaded query={query}>
        {receipt => (
          <>
            <Standing receipt={receipt} />
            <Card>
              <View>
                <Text variant="label" color="muted">
                  {t('updates.post.amount')}
                </Text>
                <SpentAmount variant="display" receipt={receipt} />
              </View>
              {receipt.note ? <Text selectable>{receipt.note}</Text> : null}
              <Fact
                label={t('ledger.entry', { seq: receipt.seq })}
                value={formatDateTime(receipt.createdAt)}
              />
            </Card>
            <File receipt={receipt} />
            <SpendingActions receipt={receipt} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

const styles = StyleSheet.create({
  paper: { padding: spacing.sm },
  picture: { aspectRatio: 1 },
  enlarge: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});

export default SpendingScreen;
