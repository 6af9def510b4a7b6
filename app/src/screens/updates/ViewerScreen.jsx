import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '../../components';
import { useUser } from '../../store/session';
import { colors, spacing } from '../../theme';
import Magnified from './Magnified';
import Picture from './Picture';
import TakeDownSheet from './TakeDownSheet';

const Pages = ({ listRef, photos, index, frame, onTurn, onPress }) => (
  <FlatList
    ref={listRef}
    // Turning the phone lays the pages out afresh, at the one that is open.
    key={frame.width}
    horizontal
    pagingEnabled
    showsHorizontalScrollIndicator={false}
    data={photos}
    keyExtractor={photo => photo.url}
    initialScrollIndex={index}
    initialNumToRender={1}
    windowSize={2}
    getItemLayout={(_photos, at) => ({
      index: at,
      length: frame.width,
      offset: frame.width * at,
    })}
    onScroll={({ nativeEvent }) => {
      const at = Math.round(nativeEvent.contentOffset.x / frame.width);
      if (photos[at]) onTurn(at);
    }}
    renderItem={({ item }) => (
      <Pressable accessible={false} onPress={onPress}>
        <Picture
          uri={item.mediumUrl ?? item.url}
          ink="whiteSoft"
          style={frame}
        />
      </Pressable>
    )}
  />
);

/** Photos at the size of the screen. The full file, which costs data, is fetched only to magnify one. */
const ViewerScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { photos } = route.params;
  const isStaff = useUser()?.role === 'staff';
  const list = useRef(null);
  const [index, setIndex] = useState(route.params.index ?? 0);
  const [frame, setFrame] = useState(null);
  const [isMagnified, setMagnified] = useState(false);
  const [isTakingDown, setTakingDown] = useState(false);
  const photo = photos[index];

  const turnBy = step => ({
    onDark: true,
    disabled: !photos[index + step],
    onPress: () => {
      setMagnified(false);
      list.current.scrollToIndex({ index: index + step });
    },
  });

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Row spread style={styles.bar}>
        <IconButton
          onDark
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
        <Row>
          {isStaff && photo.key ? (
            <IconButton
              onDark
              icon="eye-off-outline"
              label={t('updates.takeDown.action')}
              onPress={() => setTakingDown(true)}
            />
          ) : null}
          <IconButton
            onDark
            icon={`magnify-${isMagnified ? 'minus' : 'plus'}-outline`}
            label={
              isMagnified
                ? t('updates.viewer.zoomOut')
                : t('updates.viewer.zoomIn')
            }
            onPress={() => setMagnified(!isMagnified)}
          />
        </Row>
      </Row>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrame({ width: layout.width, height: layout.height })
        }
      >
        {frame && (
          <Pages
            listRef={list}
            photos={photos}
            index={index}
            frame={frame}
            onTurn={setIndex}
            onPress={() => setMagnified(true)}
          />
        )}
        {frame && isMagnified && <Magnified uri={photo.url} frame={frame} />}
      </View>
      {photos.length > 1 && (
        <Row spread style={styles.bar}>
          <IconButton
            icon="chevron-left"
            label={t('updates.viewer.previous')}
            {...turnBy(-1)}
          />
          <View aria-live="polite">
            <Text variant="label" color="white">
              {t('updates.viewer.place', {
                number: index + 1,
                total: photos.length,
              })}
            </Text>
          </View>
          <IconButton
            icon="chevron-right"
            label={t('updates.viewer.next')}
            {...turnBy(1)}
          />
        </Row>
      )}
      <TakeDownSheet
        visible={isTakingDown}
        fileKey={photo.key}
        onClose={() => setTakingDown(false)}
        onTakenDown={() => navigation.goBack()}
      />
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  bar: { padding: spacing.sm },
  stage: { flex: 1 },
});

export default ViewerScreen;
