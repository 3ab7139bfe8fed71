import { router } from 'expo-router';

export function openPremium(): void {
  router.navigate('/premium');
}
