import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components';
import useOnline from '../../hooks/useOnline';
import { colorOf, spacing } from '../../theme';

const LoadingPicture = ({ uri, ink = 'muted', style }) => {
  const { t } = useTranslation();
  const [state, setState] = useState('loading');
  const onLoad = useCallback(() => setState('shown'), []);
  const onError = useCallback(() => setState('failed'), []);
  return (
    <View style={[styles.frame, style]}>
      {state === 'loading' && (
        <ActivityIndicator aria-hidden size="large" color={colorOf(ink)} />
      )}
      {state === 'failed' ? (
        <>
          <Icon name="image-off-outline" size={40} color={ink} />
          <Text variant="small" color={ink} align="center" style={styles.why}>
            {t('updates.viewer.failed')}
          </Text>
        </>
      ) : (
        <Image
          aria-hidden
          resizeMode="contain"
          source={{ uri }}
          onLoad={onLoad}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};

/** A whole image, or why it cannot be shown. It tries again when the signal returns. */
const Picture = props => (
  <LoadingPicture key={`${useOnline()} ${props.uri}`} {...props} />
);

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  why: { maxWidth: 240 },
});

export default Picture;
