import { Redirect } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { selectCouple } from '../../store/selectors';

const UNGUARDED_ROUTE_NAMES = [
  'onboarding',
  'pair',
  'import',
  'export',
  'privacy',
  'terms',
  '+not-found',
];

export function useIsOnboarded(): boolean {
  return useAppStore((store) => selectCouple(store) !== null);
}

/** Wraps every root route, so a new route requires a couple unless it is listed above. */
export function OnboardingGuard({ routeName, children }: PropsWithChildren<{ routeName: string }>) {
  const isAllowed = useIsOnboarded() || UNGUARDED_ROUTE_NAMES.includes(routeName);
  return isAllowed ? children : <Redirect href="/onboarding" />;
}
