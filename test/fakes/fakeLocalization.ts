import type { LocalePreferences } from '../../src/services/Localization';

export function createFakeLocalization(overrides: Partial<LocalePreferences> = {}) {
  let preferences = {
    languageTags: ['en-GB'],
    uses24HourClock: true,
    firstWeekday: 1,
    ...overrides,
  };
  return {
    getPreferences: () => preferences,
    setPreferences(fields: Partial<LocalePreferences>) {
      preferences = { ...preferences, ...fields };
    },
  };
}
