import { useMemo } from 'react';
import type { CountdownTarget } from '../domain/countdownTargets';
import { findTarget } from '../domain/findTarget';
import { selectCouple } from '../store/selectors';
import { useAppStore, useRecord } from './useAppStore';
import { useStartOfToday } from './useTime';

/** A plan's target is `null` until the records are loaded. */
export function useTarget(id: string | undefined): CountdownTarget | null {
  const couple = useAppStore(selectCouple);
  const plan = useRecord('plan', id);
  const startOfToday = useStartOfToday();
  return useMemo(
    () => (couple && id !== undefined ? findTarget(id, couple, plan, startOfToday) : null),
    [id, couple, plan, startOfToday],
  );
}
