import type { DateTime } from 'luxon';
import type { Nudge } from './records';

export const MAX_HEART_LEVEL = 5;

/** Counts the nudges of both partners that were sent on the local day of `now`, up to the cap. */
export function getHeartLevel(nudges: readonly Nudge[], now: DateTime): number {
  const startMs = now.startOf('day').toMillis();
  const endMs = now.endOf('day').toMillis();
  const nudgesToday = nudges.filter(({ data }) => data.sentAt >= startMs && data.sentAt <= endMs);
  return Math.min(nudgesToday.length, MAX_HEART_LEVEL);
}
