import { IANAZone, type DateTime } from 'luxon';

/** Current and former IANA names. A platform may report, or accept, only one of a pair. */
const RENAMED_ZONES: readonly (readonly string[])[] = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
];

/** An instant as another zone's clocks show it. */
export interface RemoteTime {
  dateTime: DateTime;
  /** Positive when the other zone is ahead. */
  offsetMinutes: number;
}

/** The current name is first. */
function listZoneNames(timeZone: string): readonly string[] {
  return RENAMED_ZONES.find((names) => names.includes(timeZone)) ?? [timeZone];
}

/** Returns the name under which this device knows `timeZone`, or `null` if it has none. */
export function findSupportedTimeZone(timeZone: string): string | null {
  return listZoneNames(timeZone).find((name) => IANAZone.create(name).isValid) ?? null;
}

/** The current name is first: "Kyiv" and "Kiev" for either name of that zone. */
export function listTimeZoneCities(timeZone: string): string[] {
  return listZoneNames(timeZone).map((name) =>
    name.slice(name.lastIndexOf('/') + 1).replace(/_/g, ' '),
  );
}

/** For example "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return listTimeZoneCities(timeZone)[0] ?? timeZone;
}

/** Returns `null` when `timeZone` is unsupported, or shows the same time as `localTime`. */
export function getRemoteTime(localTime: DateTime, timeZone: string): RemoteTime | null {
  const zone = findSupportedTimeZone(timeZone);
  if (zone === null) return null;
  const dateTime = localTime.setZone(zone);
  const offsetMinutes = dateTime.offset - localTime.offset;
  return offsetMinutes === 0 ? null : { dateTime, offsetMinutes };
}
