import { useStore } from 'zustand';
import type { Language } from '../domain/languages';
import type { Formatter } from '../i18n/formatter';
import { useRuntime } from './useRuntime';

export function useLanguage(): Language {
  return useStore(useRuntime().locale, (state) => state.language);
}

export function useFormatter(): Formatter {
  return useStore(useRuntime().locale, (state) => state.formatter);
}
