import type { DateTime, Zone } from 'luxon';
import { getAnniversary, getNextAnniversary, type Anniversary } from './anniversary';
import { addToDate, getLocalDate, type CalendarDate } from './calendarDate';
import { compareStrings } from './compareStrings';
import type { Language } from './languages';
import { listMilestones, type Milestone } from './milestones';
import { getPlanTime } from './planTime';
import type { CoupleData, PlanKind } from './recordData';
import type { Plan } from './records';

/** Exceeds the longest gap between milestones, so that a next milestone always exists. */
const HORIZON_YEARS = 2;

export type AnniversaryTarget = Anniversary & { id: string; kind: 'anniversary' };
export type MilestoneTarget = Milestone & { id: string; kind: 'milestone' };
export interface PlanTarget {
  id: string;
  kind: PlanKind;
  date: CalendarDate;
  plan: Plan;
}

/** A date that the app counts down to. `date` is in the device's time zone. */
export type CountdownTarget = AnniversaryTarget | MilestoneTarget | PlanTarget;

export interface TargetSources {
  couple: CoupleData;
  plans: readonly Plan[];
  language: Language;
}

export function createAnniversaryTarget(anniversary: Anniversary): AnniversaryTarget {
  return { ...anniversary, id: `anniversary-${anniversary.yearCount}`, kind: 'anniversary' };
}

export function createMilestoneTarget(milestone: Milestone): MilestoneTarget {
  return { ...milestone, id: `${milestone.unit}-${milestone.count}`, kind: 'milestone' };
}

/** A zone conversion calls `Intl`, which is too slow to repeat for every plan after each save. */
const cachedDatesByPlan = new WeakMap<Plan, { zone: Zone; date: CalendarDate }>();

function getPlanDate(plan: Plan, now: DateTime): CalendarDate {
  const cached = cachedDatesByPlan.get(plan);
  if (cached?.zone.equals(now.zone)) return cached.date;
  const date = getLocalDate(getPlanTime(plan, now));
  cachedDatesByPlan.set(plan, { zone: now.zone, date });
  return date;
}

export function createPlanTarget(plan: Plan, now: DateTime): PlanTarget {
  return { id: plan.id, kind: plan.data.kind, date: getPlanDate(plan, now), plan };
}

/** Lists the plans of today and later, soonest first. */
export function listUpcomingPlans(plans: readonly Plan[], now: DateTime): Plan[] {
  const startOfTodayMs = now.startOf('day').toMillis();
  return plans
    .map((plan) => ({ plan, atMs: Date.parse(plan.data.at) }))
    .filter(({ atMs }) => atMs >= startOfTodayMs)
    .sort((left, right) => left.atMs - right.atMs || compareStrings(left.plan.id, right.plan.id))
    .map(({ plan }) => plan);
}

/**
 * Lists the targets of today and later, soonest first: every plan, and the anniversaries and
 * milestones of the next `HORIZON_YEARS`.
 */
export function listUpcomingTargets(
  { couple, plans, language }: TargetSources,
  now: DateTime,
): CountdownTarget[] {
  const today = getLocalDate(now);
  const { yearCount } = getNextAnniversary(couple.startDate, now);
  const anniversaries = Array.from({ length: HORIZON_YEARS }, (_, index) =>
    getAnniversary(couple.startDate, yearCount + index),
  );
  const milestones = listMilestones(
    couple,
    language,
    today,
    addToDate(today, { years: HORIZON_YEARS }),
  );
  return [
    ...anniversaries.map(createAnniversaryTarget),
    ...listUpcomingPlans(plans, now).map((plan) => createPlanTarget(plan, now)),
    ...milestones.map(createMilestoneTarget),
  ].sort((left, right) => compareStrings(left.date, right.date));
}
