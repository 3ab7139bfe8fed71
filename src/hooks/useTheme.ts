import { useContext } from 'react';
import { ThemeContext } from '../context/ThemeContext';
import type { ResolvedTheme } from '../theme/resolveTheme';

export function useTheme(): ResolvedTheme {
  return useContext(ThemeContext);
}
