import { Mark, Row, Text } from '../../components';
import { spacing } from '../../theme';

const Wordmark = ({ style }) => (
  <Row gap={spacing.xs} style={style}>
    <Mark onDark size={40} />
    <Text variant="title" color="white">
      Bayana
    </Text>
  </Row>
);

export default Wordmark;
