import Code from '../screens/auth/CodeScreen';
import ProfileSetup from '../screens/auth/ProfileSetupScreen';
import Welcome from '../screens/auth/WelcomeScreen';
import ChangeNumber from '../screens/profile/ChangeNumberScreen';
import ConfirmNumber from '../screens/profile/ConfirmNumberScreen';
import DeleteAccount from '../screens/profile/DeleteAccountScreen';
import Details from '../screens/profile/DetailsScreen';
import Devices from '../screens/profile/DevicesScreen';
import Privacy from '../screens/profile/PrivacyScreen';
import Profile from '../screens/profile/ProfileScreen';
import Wallets from '../screens/wallets/WalletsScreen';

export default {
  signIn: { Welcome, Code, Privacy },
  setup: { ProfileSetup },
  tabs: { Profile },
  screens: {
    Details,
    Wallets,
    Devices,
    ChangeNumber,
    ConfirmNumber,
    Privacy,
    DeleteAccount,
  },
};
