import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from './Text';

const Figures = ({ items }) => (
  <View style={styles.figures}>
    {items.map(({ label, value }) => (
      <View key={label} accessible style={styles.figure}>
        <Text variant="heading" color="navy" align="center">
          {value}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1, gap: 2 },
});

export default Figures;
