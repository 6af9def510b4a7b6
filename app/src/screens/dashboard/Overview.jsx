import { StyleSheet, View } from 'react-native';
import { isEditable } from '#core/campaigns.js';
import { spacing } from '../../theme';
import DailyChart from './DailyChart';
import ManageCampaign from './ManageCampaign';
import { GoalCard, MoneyCard } from './TotalsCards';

const Overview = ({ campaign }) => (
  <View style={styles.overview}>
    <GoalCard campaign={campaign} />
    <DailyChart campaign={campaign} />
    <MoneyCard campaign={campaign} />
    {isEditable(campaign.status) && <ManageCampaign campaign={campaign} />}
  </View>
);

const styles = StyleSheet.create({ overview: { gap: spacing.xl } });

export default Overview;
