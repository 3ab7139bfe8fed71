import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { selectIsOnboarded } from '../../store/selectors';

const UNGUARDED_ROUTE_NAMES = [
  'onboarding',
  'pair',
  'import',
  'export',
  'privacy',
  'terms',
  '+not-found',
];

/** Wraps every root route, so a new route requires a couple unless it is listed above. */
export function OnboardingGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const isAllowed = useAppStore(selectIsOnboarded) || UNGUARDED_ROUTE_NAMES.includes(routeName);
  return isAllowed ? children : <Redirect href="/onboarding" />;
}
