import ActivityScreen from '../screens/activity/ActivityScreen';
import CampaignDonationsScreen from '../screens/campaign/CampaignDonationsScreen';
import CampaignLinkScreen from '../screens/campaign/CampaignLinkScreen';
import CampaignScreen from '../screens/campaign/CampaignScreen';
import DonateScreen from '../screens/donate/DonateScreen';
import DonationScreen from '../screens/donate/DonationScreen';
import HomeScreen from '../screens/home/HomeScreen';

export default {
  tabs: { Home: HomeScreen, Activity: ActivityScreen },
  screens: {
    Campaign: CampaignScreen,
    CampaignLink: CampaignLinkScreen,
    CampaignDonations: CampaignDonationsScreen,
    Donate: DonateScreen,
    Donation: DonationScreen,
  },
};
