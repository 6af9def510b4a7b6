import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import walletLine from '../../../utils/walletLine';
import IconBadge from '../../common/IconBadge';
import Text from '../../common/Text';

const FoundName = ({ wallet }) => {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.found}>
        <IconBadge icon="account-check-outline" tone="success" size={48} />
        <Text variant="title" align="center">
          {wallet.accountName}
        </Text>
        <Text color="muted" align="center">
          {walletLine(wallet)}
        </Text>
      </View>
      <Text align="center">{t('wallets.add.question')}</Text>
    </>
  );
};

const styles = StyleSheet.create({
  found: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
});

export default FoundName;
