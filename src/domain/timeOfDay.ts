import { DateTime } from 'luxon';
import { z } from 'zod';

export const timeOfDaySchema = z.object({
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

/** A wall-clock time without a date or a zone. */
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** The result has an arbitrary date, on which no daylight-saving change occurs. */
export function convertToDateTime(time: TimeOfDay): DateTime {
  return DateTime.fromMillis(0, { zone: 'utc' }).set(time);
}

/** Wraps around midnight. */
export function addMinutes(time: TimeOfDay, minutes: number): TimeOfDay {
  const { hour, minute } = convertToDateTime(time).plus({ minutes });
  return { hour, minute };
}

/** Formats an hour or a minute with a leading zero. */
export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
