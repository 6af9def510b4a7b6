import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import Picture from './Picture';

const TIMES = 2;

/** A picture larger than its frame, opened at its middle and moved with a finger. */
const Magnified = ({ uri, frame: { width, height } }) => {
  const down = useRef(null);
  const across = useRef(null);
  const middleOf = side => (side * (TIMES - 1)) / 2;

  return (
    <ScrollView
      ref={down}
      style={[StyleSheet.absoluteFill, styles.ground]}
      onContentSizeChange={() =>
        down.current?.scrollTo({ y: middleOf(height), animated: false })
      }
    >
      <ScrollView
        ref={across}
        horizontal
        onContentSizeChange={() =>
          across.current?.scrollTo({ x: middleOf(width), animated: false })
        }
      >
        <Picture
          uri={uri}
          ink="whiteSoft"
          style={{ width: width * TIMES, height: height * TIMES }}
        />
      </ScrollView>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ ground: { backgroundColor: colors.night } });

export default Magnified;
