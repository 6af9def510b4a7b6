import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

const Row = ({ gap = spacing.sm, wrap, spread, style, ...props }) => (
  <View
    style={[
      styles.row,
      { gap },
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

export default Row;
