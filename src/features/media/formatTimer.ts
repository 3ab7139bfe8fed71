import { Duration } from 'luxon';

/** For example "0:07" or "19:42". */
export function formatTimer(seconds: number): string {
  return Duration.fromObject({ seconds: Math.round(seconds) }).toFormat('m:ss');
}
