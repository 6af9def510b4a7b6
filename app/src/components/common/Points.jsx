import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import IconBadge from './IconBadge';
import Row from './Row';
import Text from './Text';

/** A few short statements, as `{icon: text}`. */
const Points = ({ byIcon, tone }) => (
  <View style={styles.points}>
    {Object.entries(byIcon).map(([icon, text]) => (
      <Row key={icon} gap={spacing.md}>
        <IconBadge icon={icon} tone={tone} size={32} />
        <Text variant="small">{text}</Text>
      </Row>
    ))}
  </View>
);

const styles = StyleSheet.create({ points: { gap: spacing.md } });

export default Points;
