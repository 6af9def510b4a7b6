import HomeScreen from '../screens/home/HomeScreen';

export default { tabs: { Home: HomeScreen }, screens: {} };
