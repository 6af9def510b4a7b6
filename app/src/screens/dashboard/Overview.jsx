import { StyleSheet, View } from 'react-native';
import { isEditable } from '#core/campaigns.js';
import { MoneyPicture } from '../../components';
import { spacing } from '../../theme';
import DailyChart from './DailyChart';
import GoalCard from './GoalCard';
import ManageCampaign from './ManageCampaign';
import ReceiptsDue from './ReceiptsDue';

const Overview = ({ campaign }) => (
  <View style={styles.overview}>
    <ReceiptsDue campaignId={campaign.id} />
    <GoalCard campaign={campaign} />
    <DailyChart campaign={campaign} />
    <MoneyPicture campaignId={campaign.id} />
    {isEditable(campaign.status) && <ManageCampaign campaign={campaign} />}
  </View>
);

const styles = StyleSheet.create({ overview: { gap: spacing.xl } });

export default Overview;
