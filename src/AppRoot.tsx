import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { memo } from 'react';
import { AppProviders } from './features/startup/AppProviders';
import type { AppRuntime } from './runtime/appRuntime';
import { motion } from './theme/tokens';

// `AppearanceProvider` hides the splash screen.
void SplashScreen.preventAutoHideAsync();
SplashScreen.setOptions({ duration: motion.fastMs, fade: true });

const routes = require.context('./app');

/** Memoized, because `ExpoRoot` remounts every screen when it renders again. */
export const AppRoot = memo(function AppRoot({ runtime }: { runtime: AppRuntime }) {
  return (
    <AppProviders runtime={runtime}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
});
