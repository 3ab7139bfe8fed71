import { DateTime } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import type { Plan } from './records';

export interface RemainingTime {
  days: number;
  hours: number;
  minutes: number;
}

/** Returns the plan's instant in the zone of `now`. */
export function getPlanTime(plan: Plan, now: DateTime): DateTime {
  return DateTime.fromMillis(Date.parse(plan.data.at), { zone: now.zone });
}

/** Rounds up to a whole minute. Returns `null` once `now` has reached `time`. */
export function getRemainingTime(time: DateTime, now: DateTime): RemainingTime | null {
  const remainingMs = Math.ceil((time.toMillis() - now.toMillis()) / MINUTE_MS) * MINUTE_MS;
  if (remainingMs <= 0) return null;
  return {
    days: Math.floor(remainingMs / DAY_MS),
    hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
    minutes: (remainingMs % HOUR_MS) / MINUTE_MS,
  };
}

/** Returns the elapsed fraction of the time from the plan's creation to its instant, from 0 to 1. */
export function getPlanProgress({ data }: Plan, now: DateTime): number {
  const atMs = Date.parse(data.at);
  const nowMs = now.toMillis();
  if (nowMs >= atMs) return 1;
  if (nowMs <= data.createdAt) return 0;
  return (nowMs - data.createdAt) / (atMs - data.createdAt);
}
