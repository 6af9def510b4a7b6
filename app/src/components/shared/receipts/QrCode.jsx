import qrcode from 'qrcode-generator';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';

/** Give it a white ground with a margin, which scanners need. */
const QrCode = ({ text, size, label }) => {
  const code = qrcode(0, 'L');
  code.addData(text);
  code.make();

  const side = code.getModuleCount();
  let squares = '';
  for (let row = 0; row < side; row += 1) {
    for (let column = 0; column < side; column += 1) {
      if (code.isDark(row, column)) squares += `M${column} ${row}h1v1h-1z`;
    }
  }

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Path d={squares} fill={colors.night} />
      </Svg>
    </View>
  );
};

export default memo(QrCode);
