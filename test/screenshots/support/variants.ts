import type { DeviceOptions } from '../../e2e/support/deviceOptions';

const SAKURA_THEME_ID = 3;

export const VARIANTS = {
  small: { viewport: { width: 320, height: 568 } },
  large: { viewport: { width: 430, height: 932 } },
  largeText: { fontScale: 2 },
  light: { themeId: SAKURA_THEME_ID, isPremium: true },
  german: { language: 'de', locale: 'de-DE' },
  russian: { language: 'ru', locale: 'ru-RU' },
  japanese: { language: 'ja', locale: 'ja-JP' },
} satisfies Record<string, DeviceOptions>;
