import { useState } from 'react';
import { View } from 'react-native-web';

/** The CSS gradient whose colours fall where a phone draws them: from `start` to `end` of the box. */
const toCss = ({ colors, locations, start, end }, { width, height }) => {
  const across = (end.x - start.x) * width;
  const down = (end.y - start.y) * height;
  const angle = Math.atan2(across, -down);
  const length = Math.hypot(across, down);
  const startFromCentre =
    ((start.x - 0.5) * width * across + (start.y - 0.5) * height * down) /
    length;
  const cssLength =
    Math.abs(width * Math.sin(angle)) + Math.abs(height * Math.cos(angle));
  const stops = colors.map((color, index) => {
    const share = locations?.[index] ?? index / (colors.length - 1);
    return `${color} ${50 + (100 * (startFromCentre + share * length)) / cssLength}%`;
  });
  return `linear-gradient(${angle}rad, ${stops.join()})`;
};

export const LinearGradient = ({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  onLayout,
  ...props
}) => {
  const [size, setSize] = useState({ width: 1, height: 1 });
  const measure = event => {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width: width || 1, height: height || 1 });
    onLayout?.(event);
  };
  const backgroundImage = toCss({ colors, locations, start, end }, size);

  return (
    <View {...props} onLayout={measure} style={[style, { backgroundImage }]} />
  );
};

export default LinearGradient;
