import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import Text from './Text';

const TitleBar = ({ title, action, onBack, color = 'text' }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const { type, routes } = navigation.getState();
  const hasBack =
    Boolean(onBack) || (type === 'stack' && routes[0].key !== route.key);
  if (!hasBack && !title && !action) return null;

  return (
    <View style={styles.bar}>
      {hasBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color={color}
          onPress={onBack ?? (() => navigation.goBack())}
        />
      )}
      <View style={[styles.title, !hasBack && styles.leadingTitle]}>
        {title ? (
          <Text
            role="heading"
            variant={hasBack ? 'heading' : 'title'}
            color={color}
            numberOfLines={2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  leadingTitle: { paddingLeft: spacing.md },
});

export default TitleBar;
