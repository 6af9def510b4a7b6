import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients } from '../../theme';

const Gradient = ({ name = 'brand', vertical, children, ...props }) => {
  const id = useId();
  return (
    <View {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={id}
              x1={0}
              y1={0}
              x2={vertical ? 0 : 1}
              y2={vertical ? 1 : 0}
            >
              {gradients[name].map(stop => (
                <Stop key={stop.offset} {...stop} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
};

export default Gradient;
