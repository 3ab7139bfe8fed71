import { useStore } from 'zustand';
import type { PremiumSource } from '../../domain/entitlement';
import { usePremiumSource } from '../../hooks/usePremium';
import { useRuntime } from '../../hooks/useRuntime';

export type PremiumStatus = PremiumSource | 'pending' | 'expired' | 'free';

export function usePremiumStatus(): PremiumStatus {
  const { store, premium } = useRuntime();
  const source = usePremiumSource();
  const verification = useStore(premium.verification);
  const hasGrant = useStore(store.premium, ({ own, partner }) => own !== null || partner !== null);
  if (source) return source;
  if (verification === 'pending') return 'pending';
  return hasGrant ? 'expired' : 'free';
}
