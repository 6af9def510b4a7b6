import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconBadge, Text } from '../../components';
import { colors, radius, shadows, spacing } from '../../theme';

const Outcome = ({ icon, tone, title, message, children }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.outcome}>
      <View style={styles.halo}>
        <IconBadge icon={icon} tone={tone} size={64} />
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  outcome: { alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  halo: {
    marginBottom: spacing.xs,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});

export default Outcome;
