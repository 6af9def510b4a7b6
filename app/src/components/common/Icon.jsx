import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colorOf } from '../../theme';

const Icon = ({ name, size = 20, color = 'muted', style }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={colorOf(color)}
    style={style}
  />
);

export default Icon;
