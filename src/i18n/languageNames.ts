import type { Language } from '../domain/languages';

/** Each name is in its own language, so that a reader finds it whatever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  pl: 'Polski',
  'zh-Hans': '简体中文',
  ja: '日本語',
  ko: '한국어',
  ru: 'Русский',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
};
