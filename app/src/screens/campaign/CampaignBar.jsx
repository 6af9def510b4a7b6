import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient, IconButton, Row, ShareSheet, Text } from '../../components';
import { isPublic } from '../../services/campaignService';
import { spacing } from '../../theme';

/** Floats over the photo, and takes a ground once it is given the title. */
const CampaignBar = ({ campaign, title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSharing, setSharing] = useState(false);
  const report = () =>
    navigation.navigate('Report', {
      targetType: 'campaign',
      targetId: campaign.id,
    });

  return (
    <Row spread style={styles.bar}>
      {title ? <Gradient style={StyleSheet.absoluteFill} /> : null}
      <IconButton
        onDark
        icon="arrow-left"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      {title ? (
        <View style={styles.title}>
          <Text variant="subheading" color="white" numberOfLines={1}>
            {title}
          </Text>
        </View>
      ) : null}
      {isPublic(campaign) && (
        <Row>
          {!campaign.viewer?.isOwner && (
            <IconButton
              onDark
              icon="flag-outline"
              label={t('campaign.report')}
              onPress={report}
            />
          )}
          <IconButton
            onDark
            icon="share-variant-outline"
            label={t('campaign.share')}
            onPress={() => setSharing(true)}
          />
          <ShareSheet
            campaign={campaign}
            visible={isSharing}
            onClose={() => setSharing(false)}
          />
        </Row>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    left: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1 },
});

export default CampaignBar;
