import type { TFunction } from 'i18next';
import { HOUR_MS, MINUTE_MS } from '../domain/durations';

/** For example "8 h", "45 min" or "5 h 30 min". */
export function formatDuration(durationMs: number, t: TFunction): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  if (hours === 0) return t('partner.duration.minutes', { minutes });
  if (minutes === 0) return t('partner.duration.hours', { hours });
  return t('partner.duration.hoursAndMinutes', { hours, minutes });
}

/** Rounds down to whole hours, or below an hour to whole minutes. The minimum is "1 min". */
export function formatRoundedDuration(durationMs: number, t: TFunction): string {
  const wholeHoursMs = durationMs - (durationMs % HOUR_MS);
  return formatDuration(wholeHoursMs > 0 ? wholeHoursMs : Math.max(durationMs, MINUTE_MS), t);
}
