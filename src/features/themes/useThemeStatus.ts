import { useSetting } from '../../hooks/useAppStore';
import { useIsPremium } from '../../hooks/usePremium';
import { getActiveTheme, isThemeLocked, type Theme } from '../../theme/themes';

export type ThemeStatus = 'active' | 'available' | 'locked';

export function useThemeStatus(theme: Theme): ThemeStatus {
  const isPremium = useIsPremium();
  const activeTheme = getActiveTheme(useSetting('themeId'), isPremium);
  if (theme.id === activeTheme.id) return 'active';
  return isThemeLocked(theme.id, isPremium) ? 'locked' : 'available';
}
