import { StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import Icon from './Icon';

const IconBadge = ({ icon, tone = 'info', size = 40 }) => (
  <View
    style={[
      styles.badge,
      { width: size, height: size, backgroundColor: tones[tone].tint },
    ]}
  >
    <Icon name={icon} size={Math.round(size / 2)} color={tones[tone].ink} />
  </View>
);

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

export default IconBadge;
