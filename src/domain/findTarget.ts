import type { DateTime } from 'luxon';
import { getAnniversary } from './anniversary';
import {
  createAnniversaryTarget,
  createMilestoneTarget,
  createPlanTarget,
  type CountdownTarget,
} from './countdownTargets';
import { getMilestone } from './milestones';
import type { CoupleData } from './recordData';
import type { Plan } from './records';

/** An id can come from a link, so each count is limited to dates with a four-digit year. */
const DERIVED_ID_PATTERN = /^(?:(?:anniversary|month)-[1-9]\d{0,2}|day-[1-9]\d{0,4})$/;

/** Returns the past or future target with `id`. `plan` is the record with that id, if any. */
export function findTarget(
  id: string,
  couple: CoupleData,
  plan: Plan | null,
  now: DateTime,
): CountdownTarget | null {
  if (plan) return createPlanTarget(plan, now);
  if (!DERIVED_ID_PATTERN.test(id)) return null;
  const [prefix, digits] = id.split('-');
  const count = Number(digits);
  return prefix === 'day' || prefix === 'month'
    ? createMilestoneTarget(getMilestone(couple, prefix, count))
    : createAnniversaryTarget(getAnniversary(couple.startDate, count));
}
