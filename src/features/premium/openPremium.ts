import { router } from 'expo-router';

/** Unlike `router.push`, `router.navigate` opens one screen after a double tap. */
export function openPremium(): void {
  router.navigate('/premium');
}
