import type { i18n as I18n } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { selectLanguage, type Language } from '../domain/languages';
import { createI18n } from '../i18n/createI18n';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { LocalePreferences } from '../services/Localization';
import type { Services } from '../services/Services';
import type { Observable } from '../store/Observable';
import type { Settings } from '../store/settings';

interface LocaleInputs {
  language: Language;
  preferences: LocalePreferences;
}

export interface LocaleState extends LocaleInputs {
  formatter: Formatter;
}

export interface LocaleStore extends Observable<LocaleState> {
  i18n: I18n;
}

function buildLocaleState({ language, preferences }: LocaleInputs): LocaleState {
  return { language, preferences, formatter: createFormatter(language, preferences) };
}

/** Follows the language setting and, on each return to the foreground, the device's preferences. */
export function createLocaleStore(
  { localization, lifecycle }: Pick<Services, 'localization' | 'lifecycle'>,
  settings: Observable<Settings>,
): LocaleStore {
  function readInputs(): LocaleInputs {
    const preferences = localization.getPreferences();
    return {
      language: settings.getState().language ?? selectLanguage(preferences.languageTags),
      preferences,
    };
  }

  let state = buildLocaleState(readInputs());
  const { setState, ...observable } = createStore(() => state);
  const i18n = createI18n(state.language, (value) => state.formatter.formatNumber(value));

  function refreshLocale(): void {
    const inputs = readInputs();
    const hasSamePreferences =
      JSON.stringify(inputs.preferences) === JSON.stringify(state.preferences);
    if (inputs.language === state.language && hasSamePreferences) return;
    state = buildLocaleState(inputs);
    // The catalogues are bundled, so the language changes before subscribers are notified.
    void i18n.changeLanguage(state.language);
    setState(state);
  }

  settings.subscribe(refreshLocale);
  lifecycle.subscribeToForeground(refreshLocale);

  return { ...observable, i18n };
}
