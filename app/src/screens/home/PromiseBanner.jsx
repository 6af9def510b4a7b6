import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Mark, Text } from '../../components';
import { spacing } from '../../theme';

const PromiseBanner = () => {
  const { t } = useTranslation();
  return (
    <Banner style={styles.banner}>
      <View style={styles.words}>
        <Text variant="title" color="white">
          {t('home.promise.title')}
        </Text>
        <Text variant="small" color="whiteSoft">
          {t('home.promise.message')}
        </Text>
      </View>
      <Mark onDark size={60} />
    </Banner>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 6 },
});

export default PromiseBanner;
