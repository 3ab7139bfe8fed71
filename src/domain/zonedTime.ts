import { DateTime } from 'luxon';
import { findSupportedTimeZone } from './timeZones';

/**
 * Returns the instant at which clocks in `timeZone` show `localTime` (`YYYY-MM-DDTHH:mm`). A time
 * that daylight saving skips moves forward by the gap, and a repeated time takes the earlier instant.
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
