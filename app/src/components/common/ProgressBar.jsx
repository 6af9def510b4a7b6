import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { colors, radius } from '../../theme';
import Gradient from './Gradient';

// A first small gift towards a large goal still shows.
const LEAST_VISIBLE = 0.015;

/** The library fills with one colour, so it draws what remains, from the right, over the gradient. */
const ProgressBar = ({ progress, height = 6, label }) => {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const share = Math.min(progress, 1);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(share * 100)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.track, { height }]}
    >
      {width > 0 && share > 0 && <Gradient name="money" style={styles.fill} />}
      <Bar
        progress={1 - Math.max(share, LEAST_VISIBLE)}
        width={width}
        height={height}
        color={colors.border}
        borderWidth={0}
        borderRadius={0}

        style={styles.remainder}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: { position: 'absolute', top: 0, right: 1, bottom: 0, left: 0 },
  remainder: { position: 'absolute', right: 0, transform: [{ scaleX: -1 }] },
});

export default ProgressBar;
