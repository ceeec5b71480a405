import { useStore } from 'zustand';
import { useServices, useStores } from '../context/AppContext';
import { formatTimestamp } from '../domain/dateText';
import { useIsConnected, useNow } from './useDevice';

export interface LastSync {
  /** "8:15 AM" or "Jun 12, 8:15 AM"; null before the first refresh. */
  timeText: string | null;
  /** Whether the content may be outdated: offline, or the refresh failed. */
  isStale: boolean;
}

export function useLastSync(): LastSync {
  const { clock } = useServices();
  const { store } = useStores().catalog;
  const lastSyncAt = useStore(store, state => state.cache?.lastSyncAt);
  const hasRefreshFailed = useStore(store, state => state.hasRefreshFailed);
  const isConnected = useIsConnected();
  const now = useNow();
  return {
    timeText: lastSyncAt
      ? formatTimestamp(new Date(lastSyncAt), now, clock.getTimeZone())
      : null,
    isStale: hasRefreshFailed || !isConnected,
  };
}
