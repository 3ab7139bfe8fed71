import type { DateTime } from 'luxon';
import { useStore } from 'zustand';
import { useRuntime } from './useRuntime';

/** Returns the time in the device's zone. Re-renders once a minute. */
export function useNow(): DateTime {
  return useStore(useRuntime().time, (state) => state.now);
}

/** Returns local midnight. Re-renders when the date or the zone changes. */
export function useStartOfToday(): DateTime {
  return useStore(useRuntime().time, (state) => state.startOfToday);
}
