import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

const useOnline = () => useSyncExternalStore(onlineManager.subscribe, isOnline);

export default useOnline;
