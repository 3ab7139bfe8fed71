import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Localization } from '../services/Localization';

/** `Weekday` counts from Sunday, and ISO from Monday. */
function convertToIsoWeekday(weekday: Weekday): number {
  return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
}

export const localization: Localization = {
  getPreferences() {
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      languageTags: getLocales().map((locale) => locale.languageTag),
      uses24HourClock: uses24hourClock,
      firstWeekday: firstWeekday === null ? null : convertToIsoWeekday(firstWeekday),
    };
  },
};
