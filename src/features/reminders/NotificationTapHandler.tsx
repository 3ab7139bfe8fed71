import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../../hooks/useRuntime';

/** Opens a tapped notification's route. Mount it beside the root navigator. */
export function NotificationTapHandler() {
  const { notifications } = useRuntime().services;
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
  return null;
}
