import type { DateTime } from 'luxon';
import { listUpcomingPlans } from './countdownTargets';
import type { Plan } from './records';

export interface PlanGroups {
  /** The next reunion or, without one, the next plan. */
  featured: Plan | null;
  /** The other plans of today and later, soonest first. */
  upcoming: Plan[];
  /** Latest first. */
  past: Plan[];
}

export function groupPlans(plans: readonly Plan[], now: DateTime): PlanGroups {
  const upcoming = listUpcomingPlans(plans, now);
  const upcomingSet = new Set(upcoming);
  const featured = upcoming.find(({ data }) => data.kind === 'reunion') ?? upcoming[0] ?? null;
  return {
    featured,
    upcoming: upcoming.filter((plan) => plan !== featured),
    past: plans
      .filter((plan) => !upcomingSet.has(plan))
      .sort((left, right) => Date.parse(right.data.at) - Date.parse(left.data.at)),
  };
}
