import { useStore } from 'zustand';
import { getPremiumSource, type PremiumSource } from '../domain/entitlement';
import { useRuntime } from './useRuntime';

export function usePremiumSource(): PremiumSource | null {
  const { store, time } = useRuntime();
  const grants = useStore(store.premium);
  return useStore(time, ({ now }) => getPremiumSource(grants, now.toMillis()));
}

export function useIsPremium(): boolean {
  return usePremiumSource() !== null;
}
