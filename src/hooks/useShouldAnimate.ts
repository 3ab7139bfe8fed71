import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useRuntime } from './useRuntime';

/** Whether decoration may move: the screen is visible, and Reduce Motion is off. */
export function useShouldAnimate(): boolean {
  const { lifecycle } = useRuntime().services;
  const isForeground = useSyncExternalStore(
    lifecycle.subscribeToForeground,
    lifecycle.isForeground,
  );
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return isForeground && isFocused && !isMotionReduced;
}
