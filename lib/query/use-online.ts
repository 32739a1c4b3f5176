import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Only for an early notice: a request is always tried, since the system can be wrong. */
export const useOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
