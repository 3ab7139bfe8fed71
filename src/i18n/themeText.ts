import type { TFunction } from 'i18next';
import type { Theme } from '../theme/themes';

/** Names are keyed by `decorationId`, which is unique to a theme. */
export function getThemeName(theme: Theme, t: TFunction): string {
  return t(`themes.names.${theme.decorationId}`);
}
