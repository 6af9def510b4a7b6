import { Image, StyleSheet, View } from 'react-native';
import { radius, tones } from '../../../theme';
import Icon from '../../common/Icon';

/** A receipt's file in small: its picture, or a sign for a PDF or for one that was taken down. */
const FileThumb = ({ uri, takenDown }) => (
  <View aria-hidden style={styles.thumb}>
    {uri ? (
      <Image
        resizeMethod="resize"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
      />
    ) : (
      <Icon
        name={takenDown ? 'eye-off-outline' : 'file-pdf-box'}
        size={26}
        color={tones.neutral.ink}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  thumb: {
    width: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: tones.neutral.tint,
  },
});

export default FileThumb;
