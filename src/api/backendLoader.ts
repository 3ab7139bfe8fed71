import Constants from 'expo-constants';
import { memoizeAsync } from '../async/memoizeAsync';
import type { BackendLoader } from '../services/Backend';
import { parseFirebaseSettings } from './firebaseSettings';

/** Returns `null` when the build has no Firebase settings. */
export function createBackendLoader(): BackendLoader | null {
  const settings = parseFirebaseSettings(Constants.expoConfig?.extra);
  if (!settings) return null;

  return memoizeAsync(async () => {
    // The dynamic import defers evaluating Firebase until pairing or a purchase needs it.
    const { createProductionBackend } = await import('./productionBackend');
    return createProductionBackend(settings);
  });
}
