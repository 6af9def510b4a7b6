import MyOrgsScreen from '../screens/orgs/MyOrgsScreen';
import OrgFormScreen from '../screens/orgs/OrgFormScreen';
import OrgScreen from '../screens/orgs/OrgScreen';
import OrgsScreen from '../screens/orgs/OrgsScreen';

export default {
  tabs: { Orgs: OrgsScreen },
  screens: { Org: OrgScreen, MyOrgs: MyOrgsScreen, OrgForm: OrgFormScreen },
};
