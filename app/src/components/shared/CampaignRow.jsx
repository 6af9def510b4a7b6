import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '../../theme';
import Card from '../common/Card';
import Row from '../common/Row';
import CampaignCover from './CampaignCover';
import CampaignHeadline from './CampaignHeadline';
import CampaignProgress from './CampaignProgress';

const CampaignRow = ({ campaign, onPress, chip, children }) => {
  const navigation = useNavigation();
  const open = () =>
    navigation.navigate('Campaign', { campaignId: campaign.id });
  return (
    <Card onPress={onPress ?? open} style={styles.card}>
      <Row gap={spacing.md}>
        <CampaignCover campaign={campaign} style={styles.cover} />
        <CampaignHeadline campaign={campaign}>{chip}</CampaignHeadline>
      </Row>
      <CampaignProgress campaign={campaign} />
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  cover: { width: 76, height: 76, borderRadius: radius.md },
});

export default memo(CampaignRow);
