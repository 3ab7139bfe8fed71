export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: readonly string[];
  /** `null` when the device does not report it. */
  uses24HourClock: boolean | null;
  /** The ISO weekday, 1 (Monday) to 7 (Sunday), or `null` when the device does not report it. */
  firstWeekday: number | null;
}

export interface Localization {
  getPreferences: () => LocalePreferences;
}
