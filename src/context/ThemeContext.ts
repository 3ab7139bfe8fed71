import { createContext } from 'react';
import { resolveTheme } from '../theme/resolveTheme';
import { DEFAULT_THEME } from '../theme/themes';

export const ThemeContext = createContext(resolveTheme(DEFAULT_THEME));
