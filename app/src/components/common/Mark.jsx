import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme';

const Mark = ({ size = 48, onDark }) => {
  const ink = onDark ? colors.white : colors.navy;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path d="M15 8v31" stroke={ink} strokeWidth={8} strokeLinecap="round" />
        <Circle
          cx={32}
          cy={39}
          r={17}
          stroke={ink}
          strokeWidth={8}
          fill="none"
        />
        <Circle cx={32} cy={39} r={7} fill={colors.coin} />
      </Svg>
    </View>
  );
};

export default Mark;
