import themeDefinitions from './themeDefinitions.json';
import type { Theme } from './themeTypes';

export type { Theme, ThemeColors } from './themeTypes';

// TypeScript widens the ids in a JSON module to `string`. The scene tests build every theme.
export const THEMES = themeDefinitions as [Theme, ...Theme[]];

export const DEFAULT_THEME = THEMES[0];

export function findTheme(themeId: number): Theme | undefined {
  return THEMES.find((theme) => theme.id === themeId);
}

/** Every theme except the default needs Premium. */
export function isThemeLocked(themeId: number, isPremium: boolean): boolean {
  return !isPremium && themeId !== DEFAULT_THEME.id;
}

/** Returns the default theme when `themeId` is locked or unknown. */
export function getActiveTheme(themeId: number, isPremium: boolean): Theme {
  return isThemeLocked(themeId, isPremium) ? DEFAULT_THEME : (findTheme(themeId) ?? DEFAULT_THEME);
}
