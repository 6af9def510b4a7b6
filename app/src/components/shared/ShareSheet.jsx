import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Share from 'react-native-share';
import { useCampaignTotals } from '../../live';
import { contributionsQuery } from '../../services/shareService';
import { fonts, radius, spacing, tones } from '../../theme';
import { linkMessage, listMessage } from '../../utils/shareMessages';
import Button from '../common/Button';
import { ErrorNotice } from '../common/Notice';
import Sheet from '../common/Sheet';
import { Unloaded } from '../common/States';
import Text from '../common/Text';
import RadioCards from '../forms/RadioCards';

/** The message as a chat will show it, with what is between stars in bold. */
const Preview = ({ message }) => (
  <View style={styles.bubble}>
    <Text variant="small">
      {message.split('*').map((part, at) =>
        at % 2 ? (
          <Text key={at} variant="small" style={styles.bold}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  </View>
);

const OpenShareSheet = ({ campaign, onClose }) => {
  const { t } = useTranslation();
  const [choice, setChoice] = useState('link');
  const hasDonations = useCampaignTotals(campaign.id)?.raisedTzs > 0;
  const list = useQuery({
    ...contributionsQuery(campaign.id),
    enabled: choice === 'list',
  });
  const message =
    choice === 'link'
      ? linkMessage(campaign)
      : list.data && listMessage(campaign, list.data);
  const sharing = useMutation({
    mutationFn: () => Share.open({ message, failOnCancel: false }),
    // Only afterwards: iOS would take its own share sheet down with this one.
    onSuccess: ({ success }) => success && onClose(),
  });

  return (
    <Sheet
      visible
      title={t('share.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={sharing.error} />
          <Button
            icon="share-variant-outline"
            label={t(`share.${choice}.send`)}
            disabled={!message}
            onPress={() => sharing.mutate()}
          />
        </>
      }
    >
      {campaign.view === 'full' && (
        <RadioCards
          label={t('share.what')}
          value={choice}
          onChange={setChoice}
          options={[
            {
              value: 'link',
              icon: 'link-variant',
              label: t('share.link.title'),
              subtitle: t('share.link.hint'),
            },
            {
              value: 'list',
              icon: 'format-list-numbered',
              label: t('share.list.title'),
              subtitle: hasDonations
                ? t('share.list.hint')
                : t('share.list.empty'),
              disabled: !hasDonations,
            },
          ]}
        />
      )}
      {message ? <Preview message={message} /> : <Unloaded query={list} />}
    </Sheet>
  );
};

/** Mounted only while open, so that the list is read afresh each time. */
const ShareSheet = ({ visible, ...props }) =>
  visible ? <OpenShareSheet {...props} /> : null;

const styles = StyleSheet.create({
  bubble: {
    padding: spacing.md,
    borderRadius: radius.md,
    borderBottomRightRadius: 2,
    backgroundColor: tones.success.tint,
  },
  bold: { fontFamily: fonts.bold },
});

export default ShareSheet;
