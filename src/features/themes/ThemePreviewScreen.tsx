import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ThemeProvider } from '../../components/ThemeProvider';
import { getNextAnniversary } from '../../domain/anniversary';
import { createAnniversaryTarget } from '../../domain/countdownTargets';
import { useAppStore } from '../../hooks/useAppStore';
import { useStartOfToday } from '../../hooks/useTime';
import { selectCouple } from '../../store/selectors';
import { findTheme } from '../../theme/themes';
import { AnniversaryCard } from '../home/AnniversaryCard';
import { Counter } from '../home/Counter';
import { SceneScreen } from '../home/SceneScreen';
import { ThemePreviewFooter } from './ThemePreviewFooter';

export function ThemePreviewScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const couple = useAppStore(selectCouple);
  const startOfToday = useStartOfToday();
  const isFocused = useIsFocused();
  const theme = findTheme(Number(id));
  if (couple === null) return null;
  if (theme === undefined) return <Redirect href="/themes" />;

  const anniversary = createAnniversaryTarget(getNextAnniversary(couple.startDate, startOfToday));
  return (
    <ThemeProvider theme={theme}>
      {isFocused && <StatusBar style={theme.mode === 'dark' ? 'light' : 'dark'} />}
      <SceneScreen
        header={<ScreenHeader navigation="close" />}
        sceneContent={<Counter couple={couple} />}
        footer={<ThemePreviewFooter theme={theme} />}
      >
        <AnniversaryCard target={anniversary} isFeatured />
      </SceneScreen>
    </ThemeProvider>
  );
}
