import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Row from './Row';
import Text from './Text';

const Section = ({ title, action, style, children }) => (
  <View style={[styles.section, style]}>
    <Row spread>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: spacing.md } });

export default Section;
