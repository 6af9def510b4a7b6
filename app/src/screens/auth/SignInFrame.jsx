import { StyleSheet, View } from 'react-native';
import { GradientHeader, Screen, Text } from '../../components';
import { colors, radius, spacing } from '../../theme';

/** The gradient top and the white sheet that the screens before the tabs share. */
const SignInFrame = ({ top, corner, title, message, footer, children }) => (
  <Screen bare footer={footer}>
    <GradientHeader overlap action={corner} style={!top && styles.low}>
      {top}
    </GradientHeader>
    <View style={styles.sheet}>
      <View style={styles.words}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </View>
      {children}
    </View>
  </Screen>
);

const styles = StyleSheet.create({
  low: { paddingBottom: spacing.xxl },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -spacing.xxl,
    padding: spacing.lg,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  words: { gap: spacing.xs },
});

export default SignInFrame;
