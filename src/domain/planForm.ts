import { DateTime } from 'luxon';
import { z } from 'zod';
import { getLocalDate } from './calendarDate';
import { recordDataSchemas, type RecordData } from './recordData';
import { formatTwoDigits, timeOfDaySchema } from './timeOfDay';
import { findSupportedTimeZone } from './timeZones';
import { resolveZonedTime } from './zonedTime';

/** `date` and `time` are the wall clock in `tz`. */
export const planFormSchema = recordDataSchemas.plan
  .pick({ kind: true, title: true, emoji: true, tz: true, shared: true })
  .extend({
    date: z.iso.date(),
    time: timeOfDaySchema,
  });

export type PlanFormValues = z.infer<typeof planFormSchema>;
/** The fields of a plan that a user edits. */
export type PlanFields = Omit<RecordData<'plan'>, 'ownerDeviceId' | 'createdAt'>;

export function resolveFormTime({
  date,
  time,
  tz,
}: Pick<PlanFormValues, 'date' | 'time' | 'tz'>): DateTime<true> {
  return resolveZonedTime(
    `${date}T${formatTwoDigits(time.hour)}:${formatTwoDigits(time.minute)}`,
    tz,
  );
}

/** A plan in a zone that this device does not support is edited in `deviceTimeZone`. */
export function buildFormValues(
  { kind, title, emoji, shared, at, tz }: PlanFields,
  deviceTimeZone: string,
): PlanFormValues {
  const zone = findSupportedTimeZone(tz) ?? deviceTimeZone;
  const dateTime = DateTime.fromISO(at, { zone });
  const time = { hour: dateTime.hour, minute: dateTime.minute };
  return { kind, title, emoji, shared, tz: zone, date: getLocalDate(dateTime), time };
}

export function buildPlanFields(values: PlanFormValues): PlanFields {
  const { kind, title, emoji, shared, tz } = values;
  const at = resolveFormTime(values).toISO({ suppressMilliseconds: true });
  return { kind, title, emoji, shared, tz, at };
}
