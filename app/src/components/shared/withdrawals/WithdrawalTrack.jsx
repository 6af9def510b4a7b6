import { StyleSheet, View } from 'react-native';
import { WITHDRAWAL_OPEN } from '#core/states.js';
import { colors, radius, spacing } from '../../../theme';
import Row from '../../common/Row';

const STAGES = [...WITHDRAWAL_OPEN, 'paid'];

const WithdrawalTrack = ({ status }) => (
  <Row aria-hidden gap={spacing.xs}>
    {STAGES.map((stage, index) => (
      <View
        key={stage}
        style={[
          styles.stage,
          index <= STAGES.indexOf(status) && styles.reached,
        ]}
      />
    ))}
  </Row>
);

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reached: { backgroundColor: colors.money },
});

export default WithdrawalTrack;
