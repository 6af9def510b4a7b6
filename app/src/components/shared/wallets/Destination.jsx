import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import walletLine from '../../../utils/walletLine';
import IconBadge from '../../common/IconBadge';
import Row from '../../common/Row';
import Text from '../../common/Text';

const Destination = ({ wallet }) => (
  <Row accessible gap={spacing.md}>
    <IconBadge icon="wallet-outline" size={36} />
    <View style={styles.words}>
      <Text variant="label">{wallet.accountName}</Text>
      <Text variant="small" color="muted">
        {walletLine(wallet)}
      </Text>
    </View>
  </Row>
);

const styles = StyleSheet.create({ words: { flex: 1 } });

export default Destination;
