import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import Row from './Row';

/** Buttons side by side, or one under the other when their words do not fit. */
const ButtonRow = ({ children }) => (
  <Row wrap>
    {Children.toArray(children).map(button => (
      <View key={button.key} style={styles.slot}>
        {button}
      </View>
    ))}
  </Row>
);

const styles = StyleSheet.create({
  slot: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});

export default ButtonRow;
