import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '../services/AppLifecycle';

/** iOS reports `inactive` behind a system dialog, while the app is still on screen. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const lifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribeToForeground(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = isForegroundState(state);
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
