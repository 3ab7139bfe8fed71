import { useMemo } from 'react';
import { listUpcomingTargets, type CountdownTarget } from '../domain/countdownTargets';
import { selectCouple } from '../store/selectors';
import { useAppStore, useRecords } from './useAppStore';
import { useLanguage } from './useLocale';
import { useStartOfToday } from './useTime';

export function useUpcomingTargets(): readonly CountdownTarget[] {
  const couple = useAppStore(selectCouple);
  const plans = useRecords('plan');
  const language = useLanguage();
  const startOfToday = useStartOfToday();
  return useMemo(
    () => (couple ? listUpcomingTargets({ couple, plans, language }, startOfToday) : []),
    [couple, plans, language, startOfToday],
  );
}
