import type { WidgetData } from '../../../services/WidgetData';
import { DEFAULT_THEME, findTheme, type Theme } from '../../../theme/themes';

export function getWidgetTheme({ themeId }: WidgetData): Theme {
  return findTheme(themeId) ?? DEFAULT_THEME;
}
