import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSession } from '../store/session';
import { colors } from '../theme';
import accountRoutes from './accountRoutes';
import { screens } from './featureRoutes';
import staffRoutes from './staffRoutes';
import Tabs from './Tabs';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.navy,
    background: colors.page,
  },
};

const STAGES = {
  signIn: accountRoutes.signIn,
  setup: accountRoutes.setup,
  app: { Tabs, ...screens },
};

const stageOf = ({ user }) => {
  if (!user) return 'signIn';
  return user.displayName ? 'app' : 'setup';
};

const RootNavigator = () => {
  const stage = useSession(stageOf);
  const isStaff = useSession(({ user }) => user?.role === 'staff');
  const reachable = {
    ...STAGES[stage],
    ...(stage === 'app' && isStaff && staffRoutes.screens),
  };

  // Each stage starts with a history of its own, so nobody can go back into another's.
  return (
    <NavigationContainer
      key={stage}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(reachable).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
