import { useMemo, type PropsWithChildren } from 'react';
import { ThemeContext } from '../context/ThemeContext';
import { resolveTheme } from '../theme/resolveTheme';
import type { Theme } from '../theme/themeTypes';

/** Can be nested, to preview a theme other than the active one. */
export function ThemeProvider({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const resolvedTheme = useMemo(() => resolveTheme(theme), [theme]);
  return <ThemeContext value={resolvedTheme}>{children}</ThemeContext>;
}
