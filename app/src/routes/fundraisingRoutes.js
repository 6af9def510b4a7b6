import CampaignFormScreen from '../screens/campaignForm/CampaignFormScreen';
import DashboardScreen from '../screens/dashboard/DashboardScreen';
import MyCampaignsScreen from '../screens/myCampaigns/MyCampaignsScreen';
import ReportScreen from '../screens/report/ReportScreen';
import WithdrawScreen from '../screens/withdraw/WithdrawScreen';

export default {
  tabs: { MyCampaigns: MyCampaignsScreen },
  screens: {
    CampaignForm: CampaignFormScreen,
    Dashboard: DashboardScreen,
    Withdraw: WithdrawScreen,
    Report: ReportScreen,
  },
};
