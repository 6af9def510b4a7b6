import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from './Text';

/** A label and its value on one line, or on two when they do not fit. */
const Fact = ({ label, value, strong, children }) => (
  <View style={styles.fact}>
    <Text
      variant={strong ? 'bodyStrong' : 'small'}
      color={strong ? 'text' : 'muted'}
    >
      {label}
    </Text>
    {children ?? (
      <Text selectable variant={strong ? 'heading' : 'label'}>
        {value}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
});

export default Fact;
