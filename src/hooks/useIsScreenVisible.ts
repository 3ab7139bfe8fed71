import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useRuntime } from './useRuntime';

/** Whether the app is in the foreground with the calling screen on top. */
export function useIsScreenVisible(): boolean {
  const { lifecycle } = useRuntime().services;
  const isForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isForeground,
  );
  return useIsFocused() && isForeground;
}
