import { Image, StyleSheet, View } from 'react-native';
import { radius, tones } from '../../theme';
import IconBadge from './IconBadge';
import Text from './Text';

const initialsOf = name =>
  name
    .split(' ')
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();

const Avatar = ({ name, uri, size = 40 }) => {
  if (!name && !uri)
    return <IconBadge icon="account-outline" tone="neutral" size={size} />;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant="heading"
          color={tones.info.ink}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: tones.info.tint,
  },
});

export default Avatar;
