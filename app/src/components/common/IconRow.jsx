import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Text from './Text';
import Touchable from './Touchable';

const IconRow = ({
  icon,
  tone,
  title,
  subtitle,
  value,
  right,
  danger,
  style,
  ...props
}) => {
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, style]} {...props}>
      {icon ? (
        <IconBadge icon={icon} tone={danger ? 'danger' : tone} size={36} />
      ) : null}
      <View style={styles.words}>
        <Text variant="subheading" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value === undefined ? null : (
        <Text variant="small" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {right}
      {props.onPress ? <Icon name="chevron-right" /> : null}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '40%' },
});

export default IconRow;
