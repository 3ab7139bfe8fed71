import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppStore } from '../../hooks/useAppStore';
import { useListContentStyle } from '../../hooks/useListContentStyle';
import { selectCouple } from '../../store/selectors';
import { THEMES } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { ThemeTile, TILE_INSET } from './ThemeTile';

const COLUMN_COUNT = 2;
const GRID_MARGIN = spacing.page - TILE_INSET;

export function ThemesScreen() {
  const { t } = useTranslation();
  const couple = useAppStore(selectCouple);
  const contentStyle = useListContentStyle();
  const tileWidth = (useWindowDimensions().width - GRID_MARGIN * 2) / COLUMN_COUNT;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader navigation="back" title={t('themes.title')} subtitle={t('themes.subtitle')} />
      }
    >
      {couple && (
        <FlashList
          data={THEMES}
          numColumns={COLUMN_COUNT}
          keyExtractor={(theme) => String(theme.id)}
          renderItem={({ item }) => <ThemeTile theme={item} couple={couple} width={tileWidth} />}
          contentContainerStyle={{ ...contentStyle, paddingHorizontal: GRID_MARGIN }}
        />
      )}
    </Screen>
  );
}
