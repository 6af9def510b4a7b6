import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from './Text';

const Figure = ({ label, value }) => (
  <View accessible style={styles.figure}>
    <Text variant="heading" color="navy" align="center">
      {value}
    </Text>
    <Text variant="caption" color="muted" align="center">
      {label}
    </Text>
  </View>
);

/** On one line, or with the first above the rest when they do not fit. */
const Figures = ({ items: [first, ...rest] }) => (
  <View style={styles.figures}>
    <Figure {...first} />
    <View style={[styles.figures, { flexGrow: rest.length }]}>
      {rest.map(item => (
        <Figure key={item.label} {...item} />
      ))}
    </View>
  </View>
);

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    gap: spacing.md,
  },
  figure: { flexGrow: 1, gap: 2 },
});

export default Figures;
