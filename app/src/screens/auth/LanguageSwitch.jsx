import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components';
import { LANGUAGE_OPTIONS } from '../../constants/languages';
import { setLanguage, useLanguage } from '../../i18n';
import { colors, radius, sizes, spacing } from '../../theme';

const LanguageSwitch = () => {
  const language = useLanguage();
  const other = LANGUAGE_OPTIONS.find(option => option.value !== language);
  return (
    <Touchable
      aria-label={other.label}
      style={styles.pill}
      onPress={() => setLanguage(other.value)}
    >
      <Icon name="web" size={18} color="white" />
      <Text variant="label" color="white">
        {other.label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.glass,
  },
});

export default LanguageSwitch;
