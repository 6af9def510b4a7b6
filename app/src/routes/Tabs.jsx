import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useQuery } from '@tanstack/react-query';
import usePush from '../push/usePush';
import { ownUserQuery } from '../services/sessionService';
import { useOpenCampaignLink } from './campaignLinks';
import { tabs } from './featureRoutes';
import TabBar from './TabBar';

const ORDER = ['Home', 'Orgs', 'MyCampaigns', 'Activity', 'Profile'];

const Tab = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

/** Mounted for as long as someone is signed in with a finished profile. */
const Tabs = () => {
  useQuery(ownUserQuery);
  usePush();
  useOpenCampaignLink();

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {ORDER.map(name => (
        <Tab.Screen key={name} name={name} component={tabs[name]} />
      ))}
    </Tab.Navigator>
  );
};

export default Tabs;
