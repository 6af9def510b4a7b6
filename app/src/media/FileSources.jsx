import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet, View } from 'react-native';
import { Button, Icon, Notice, Text, Touchable } from '../components';
import { colors, radius, spacing } from '../theme';
import { attach, discardPicked } from './attachments';
import { formatBytes, KINDS } from './kinds';
import { PICKERS } from './pickers';
import { useIsPreparing } from './uploads';

const ICONS = {
  camera: 'camera-outline',
  gallery: 'image-multiple-outline',
  files: 'file-document-outline',
};

const SOURCES = {
  photo: ['camera', 'gallery'],
  receipt: ['camera', 'gallery', 'files'],
};

const Obstacle = ({ source, obstacle, onPickFile }) => {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        role="alert"
        tone="warning"
        title={t(`media.${obstacle}.${source}`)}
        action={{ label: t('media.pickFile'), onPress: onPickFile }}
      >
        {t(`media.${obstacle}.why`)}
      </Notice>
      {obstacle === 'denied' && (
        <Button
          compact
          variant="quiet"
          label={t('media.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </>
  );
};

/** The ways to add up to `room` more files, and why the last try added fewer than were chosen. */
const FileSources = ({ kind, room, onAdd }) => {
  const { t } = useTranslation();
  const [last, setLast] = useState({});
  const isPreparing = useIsPreparing();
  // Taps can come faster than renders, and a second picker would never be answered.
  const isOpen = useRef(false);

  const describe = ({ refusal, name, bytes }) =>
    t(refusal, {
      name: name ?? t('media.unnamed'),
      size: formatBytes(bytes),
      limit: formatBytes(KINDS[kind].maxBytes),
    });

  const choose = async source => {
    const { files, obstacle } = await PICKERS[source]({ kind, room });
    if (files.length === 0) return { source, obstacle };

    setLast({ source, isBusy: true });
    useIsPreparing.setState(true);
    const { attachments, refused } = await attach(files.slice(0, room), kind);
    if (attachments.length > 0) onAdd(attachments);
    discardPicked(files);
    const refusals = refused.map(describe);
    if (files.length > room)
      refusals.push(t('media.refused.noRoom', { count: files.length - room }));
    return { source, obstacle, refusals };
  };

  const addFrom = async source => {
    if (isOpen.current) return;
    isOpen.current = true;
    setLast(
      await choose(source).catch(() => ({
        refusals: [t('media.refused.notKept')],
      })),
    );
    useIsPreparing.setState(false);
    isOpen.current = false;
  };

  return (
    <>
      {/* Above the buttons, where the user is looking: below them may be off the screen. */}
      {last.obstacle && room > 0 ? (
        <Obstacle {...last} onPickFile={() => addFrom('files')} />
      ) : null}
      {last.refusals?.length > 0 && (
        <Notice role="alert" aria-live="polite" tone="danger">
          {last.refusals.join('\n')}
        </Notice>
      )}
      {room > 0 && (
        <View style={styles.sources}>
          {SOURCES[kind].map(source => (
            <Touchable
              key={source}
              aria-label={t(`media.add.${kind}.${source}`)}
              disabled={isPreparing}
              onPress={() => addFrom(source)}
              style={styles.source}
            >
              {last.isBusy && last.source === source ? (
                <ActivityIndicator
                  aria-hidden
                  color={colors.link}
                  style={styles.busy}
                />
              ) : (
                <Icon name={ICONS[source]} size={24} color="link" />
              )}
              <Text variant="label" color="link" align="center">
                {t(`media.source.${source}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  sources: { flexDirection: 'row', gap: spacing.sm },
  source: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  busy: { height: 24 },
});

export default FileSources;
