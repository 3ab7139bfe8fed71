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

/**
 * A component of its own, so that expo-router is evaluated after the launch counter. Memoized,
 * because `ExpoRoot` remounts every screen when it renders again.
 */
const AppRouter = memo(function AppRouter() {
  return <ExpoRoot context={routes} />;
});

export function AppRoot({ runtime }: { runtime: AppRuntime }) {
  return (
    <AppProviders runtime={runtime}>
      <AppRouter />
    </AppProviders>
  );
}
