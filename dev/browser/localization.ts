import { Info } from 'luxon';
import type { Localization } from '../../src/services/Localization';

/** In a browser, expo-localization reports neither the first weekday nor the hour cycle. */
export const localization: Localization = {
  getPreferences: () => ({
    languageTags: navigator.languages,
    uses24HourClock: null,
    firstWeekday: Info.getStartOfWeek({ locale: navigator.language }),
  }),
};
