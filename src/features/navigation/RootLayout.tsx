import { Stack } from 'expo-router';
import { SheetHost } from '../../components/sheet/SheetHost';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { selectIsOnboarded } from '../../store/selectors';
import { InsetsOverride } from '../startup/InsetsOverride';
import { useHideLaunchOverlay } from '../startup/LaunchOverlay';
import { OnboardingGuard } from './OnboardingGuard';
import { RootOverlays } from './RootOverlays';

/** They only animate like modals: a native modal would cover the sheets and toasts. */
const MODAL_ROUTE_NAMES = ['invite', 'pair', 'premium', 'share', 'snap/[id]'];

export function RootLayout() {
  const { colors } = useTheme();
  const isOnboarded = useAppStore(selectIsOnboarded);
  useHideLaunchOverlay();
  return (
    // The router has its own `SafeAreaProvider`, so the override applies again.
    <InsetsOverride>
      <SheetHost>
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
            animation: MODAL_ROUTE_NAMES.includes(route.name) ? 'fade_from_bottom' : 'default',
          })}
          screenLayout={({ route, children }) => (
            <OnboardingGuard routeName={route.name}>{children}</OnboardingGuard>
          )}
        >
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
        <RootOverlays />
      </SheetHost>
    </InsetsOverride>
  );
}
