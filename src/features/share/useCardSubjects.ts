import { useMemo } from 'react';
import { useRecord } from '../../hooks/useAppStore';
import { useTarget } from '../../hooks/useTarget';
import { useToday } from '../../hooks/useToday';
import { useUpcomingTargets } from '../../hooks/useUpcomingTargets';
import { useMomentDayLabel } from '../story/useMomentDayLabel';
import { DAYS_TOGETHER, listCardSubjects, type CardSubject } from './cardSubjects';

/** The first subject is the target or moment with `requestedId`, or else days together. */
export function useCardSubjects(requestedId: string | undefined): CardSubject[] {
  const upcomingTargets = useUpcomingTargets();
  const target = useTarget(requestedId);
  const moment = useRecord('moment', requestedId);
  const today = useToday();
  const dayLabel = useMomentDayLabel(moment?.data.date ?? today);
  return useMemo(() => {
    const requestedSubject: CardSubject | null = moment
      ? { id: moment.id, kind: 'moment', moment, dayLabel }
      : target;
    return listCardSubjects(requestedSubject ?? DAYS_TOGETHER, upcomingTargets);
  }, [moment, dayLabel, target, upcomingTargets]);
}
