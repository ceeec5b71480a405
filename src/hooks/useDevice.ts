import { useStore } from 'zustand';
import { useServices, useStores } from '../context/AppContext';
import { getLocalDate, type CalendarDate } from '../domain/calendar';

/** Returns the current time, and renders again each minute. */
export function useNow(): Date {
  return useStore(useStores().device, state => state.now);
}

/** Returns today's date in the phone's time zone. */
export function useToday(): CalendarDate {
  const { clock } = useServices();
  return useStore(useStores().device, state =>
    getLocalDate(state.now, clock.getTimeZone()),
  );
}

export function useIsConnected(): boolean {
  return useStore(useStores().device, state => state.isConnected);
}

export function useIsForeground(): boolean {
  return useStore(useStores().device, state => state.isForeground);
}
