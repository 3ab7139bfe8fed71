import { useRouter } from 'expo-router';
import { useCallback } from 'react';
import { selectCouple } from '../store/selectors';
import { useRuntime } from './useRuntime';

/** Goes to the previous screen, or to the first screen when a link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const { store } = useRuntime();
  return useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace(selectCouple(store) ? '/' : '/onboarding');
  }, [router, store]);
}
