import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

const subscribe = onChange => {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map(event =>
    Keyboard.addListener(event, onChange),
  );
  return () => listeners.forEach(listener => listener.remove());
};

const useKeyboardOpen = () =>
  useSyncExternalStore(subscribe, () => Keyboard.isVisible());

export default useKeyboardOpen;
