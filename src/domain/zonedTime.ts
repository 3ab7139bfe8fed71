import { DateTime } from 'luxon';
import { findSupportedTimeZone } from './timeZones';

/**
 * Returns the instant at which clocks in `timeZone` show `localTime` (`YYYY-MM-DDTHH:mm`). At a
 * daylight-saving change, a nonexistent time gains the skipped interval, and an ambiguous time
 * resolves to its first occurrence.
 */
export function resolveZonedTime(localTime: string, timeZone: string): DateTime<true> {
  const zone = findSupportedTimeZone(timeZone) ?? timeZone;
  const dateTime = DateTime.fromISO(localTime, { zone });
  if (!dateTime.isValid) {
    throw new RangeError(
      `localTime ${localTime} in timeZone ${timeZone} is invalid: ${dateTime.invalidReason}`,
    );
  }
  // luxon resolves a repeated time by the zone's current offset, which depends on the season.
  return dateTime
    .getPossibleOffsets()
    .reduce((earliest, candidate) => (candidate < earliest ? candidate : earliest));
}
