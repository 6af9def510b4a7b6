import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NETWORKS } from '#core/networks.js';
import {
  Button,
  CampaignCover,
  Card,
  Icon,
  Money,
  Row,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import { radius, spacing } from '../../theme';
import { titleOf } from '../../utils/campaignTitle';
import { formatDateTime } from '../../utils/dates';

const OwnDonationRow = ({ donation }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { campaign, status } = donation;
  const isReceived = status === 'succeeded';
  const open = screen => () =>
    navigation.navigate(screen, { donationId: donation.id });

  return (
    <Card flush>
      <Touchable
        onPress={open(donation.receipt ? 'Receipt' : 'Donation')}
        style={styles.summary}
      >
        <Row gap={spacing.md}>
          <CampaignCover campaign={campaign} style={styles.cover} />
          <View style={styles.words}>
            <Text variant="subheading" numberOfLines={2}>
              {titleOf(campaign)}
            </Text>
            <Text variant="caption" color="muted">
              {formatDateTime(donation.createdAt)} ·{' '}
              {NETWORKS[donation.network].name}
            </Text>
            {donation.anonymous && (
              <Row gap={spacing.xs}>
                <Icon name="incognito" size={14} />
                <Text variant="caption" color="muted">
                  {t('common.anonymous')}
                </Text>
              </Row>
            )}
          </View>
        </Row>
        <Row spread wrap>
          <StatusChip kind="donation" status={status} />
          <Money
            amountTzs={donation.amountTzs}
            variant="heading"
            color={isReceived ? 'money' : 'muted'}
          />
        </Row>
      </Touchable>
      {isReceived && (
        <Button
          compact
          variant="quiet"
          icon="map-marker-path"
          label={t('donate.thanks.trace')}
          onPress={open('Trace')}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.md, padding: spacing.md },
  cover: { width: 52, height: 52, borderRadius: radius.sm },
  words: { flex: 1, gap: 2 },
});

export default memo(OwnDonationRow);
