import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { followDeviceState, queryClient } from './src/api/queryClient';
import { Mark, Toasts } from './src/components';
import { listenForCampaignLinks } from './src/routes/campaignLinks';
import RootNavigator from './src/routes/RootNavigator';
import { finishSignOuts } from './src/services/sessionService';
import { restoreSession, useSession } from './src/store/session';
import { colors } from './src/theme';

const App = () => {
  const isRestored = useSession(session => session.isRestored);
  useEffect(followDeviceState, []);
  useEffect(listenForCampaignLinks, []);
  useEffect(finishSignOuts, []);
  useEffect(() => {
    restoreSession();
  }, []);

  return (
    <SafeAreaProvider style={styles.app}>
      <QueryClientProvider client={queryClient}>
        {isRestored ? (
          <RootNavigator />
        ) : (
          <View style={styles.launch}>
            <Mark onDark size={96} />
          </View>
        )}
        <Toasts />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
};

const styles = StyleSheet.create({
  app: { backgroundColor: colors.page },
  launch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.navy,
  },
});

export default App;
