import type { CountdownTarget } from '../../domain/countdownTargets';
import type { Moment } from '../../domain/records';

const MAX_PLAN_COUNT = 5;

export interface MomentSubject {
  id: string;
  kind: 'moment';
  moment: Moment;
  /** For example "Day 236". */
  dayLabel: string;
}

export const DAYS_TOGETHER = { id: 'days-together', kind: 'daysTogether' } as const;

export type CardSubject = typeof DAYS_TOGETHER | CountdownTarget | MomentSubject;

/** Lists `requestedSubject`, days together, one anniversary, one milestone and the next plans. */
export function listCardSubjects(
  requestedSubject: CardSubject,
  upcomingTargets: readonly CountdownTarget[],
): CardSubject[] {
  const candidates = [requestedSubject, ...upcomingTargets];
  const suggestions = [
    DAYS_TOGETHER,
    ...candidates.filter(({ kind }) => kind === 'anniversary').slice(0, 1),
    ...candidates.filter(({ kind }) => kind === 'milestone').slice(0, 1),
    ...upcomingTargets.filter((target) => 'plan' in target).slice(0, MAX_PLAN_COUNT),
  ];
  return [requestedSubject, ...suggestions.filter(({ id }) => id !== requestedSubject.id)];
}
