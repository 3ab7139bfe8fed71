import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  type Metrics,
} from 'react-native-safe-area-context';
import { ThemeProvider } from '../../components/ThemeProvider';
import { DisplayOverridesContext } from '../../context/DisplayOverridesContext';
import { TypographyContext } from '../../context/TypographyContext';
import { useSetting } from '../../hooks/useAppStore';
import { useIsPremium } from '../../hooks/usePremium';
import type { FontSet } from '../../theme/fonts';
import { getActiveTheme } from '../../theme/themes';
import { MAX_TEXT_SCALE } from '../../theme/typography';
import { InsetsOverride } from './InsetsOverride';

/** Without initial metrics, `SafeAreaProvider` renders nothing until its first layout. */
const EMPTY_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** Provides the theme, fonts, text scale and insets. */
export function AppearanceProvider({ fonts, children }: PropsWithChildren<{ fonts: FontSet }>) {
  const theme = getActiveTheme(useSetting('themeId'), useIsPremium());
  const { fontScale } = useWindowDimensions();
  const { textScale = fontScale } = useContext(DisplayOverridesContext);
  const typography = useMemo(
    () => ({ fonts, textScale: Math.min(textScale, MAX_TEXT_SCALE) }),
    [fonts, textScale],
  );

  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics ?? EMPTY_METRICS}
      style={{ backgroundColor: theme.colors.background }}
    >
      <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider theme={theme}>
        <TypographyContext value={typography}>
          <InsetsOverride>{children}</InsetsOverride>
        </TypographyContext>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
