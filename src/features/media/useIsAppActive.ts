import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../services/Unsubscribe';

function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function isAppActive(): boolean {
  return AppState.currentState !== 'inactive' && AppState.currentState !== 'background';
}

/** Unlike `AppLifecycle`, this turns false before iOS saves its snapshot for the app switcher. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
