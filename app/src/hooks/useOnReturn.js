import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Calls back when a system dialog, such as a network's PIN prompt, stops covering the app. */
const useOnReturn = onReturn => {
  useEffect(() => {
    // Under a dialog, Android still calls the app active and only takes its focus away.
    const subscription =
      Platform.OS === 'android'
        ? AppState.addEventListener('focus', () => onReturn())
        : AppState.addEventListener('change', state => {
            if (state === 'active') onReturn();
          });
    return () => subscription.remove();
  }, [onReturn]);
};

export default useOnReturn;
