import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useOnline from '../../hooks/useOnline';
import { spacing, tones } from '../../theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const { tint, ink } = tones.warning;

const OfflineBanner = () => {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="cloud-off-outline" size={16} color={ink} />
      <Text variant="label" color={ink} style={styles.title}>
        {t('common.offline.title')}
      </Text>
      <Text variant="caption" color={ink}>
        {t('common.offline.banner')}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tint,
  },
  title: { flexShrink: 0 },
});

export default OfflineBanner;
