import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useChangeAnnouncement } from '../../hooks/useAnnouncement';
import { getThemeName } from '../../i18n/themeText';
import { THEMES, type Theme } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { ApplyThemeButton } from './ApplyThemeButton';

export function ThemePreviewFooter({ theme }: { theme: Theme }) {
  const { t } = useTranslation();
  const themeIndex = THEMES.indexOf(theme);
  const themeName = getThemeName(theme, t);
  useChangeAnnouncement(themeName);

  function showAdjacentTheme(offset: -1 | 1): void {
    router.setParams({ id: THEMES.at((themeIndex + offset) % THEMES.length)?.id });
  }

  return (
    <View style={styles.footer}>
      <View style={styles.pager}>
        <IconButton
          icon={ChevronLeft}
          label={t('themes.previous')}
          onPress={() => showAdjacentTheme(-1)}
        />
        <View style={styles.titles}>
          <Text role="heading" variant="heading" align="center" maxScale={1.15}>
            {themeName}
          </Text>
          <Text variant="caption" tone="muted" align="center" maxScale={1.5}>
            {t('themes.position', { position: themeIndex + 1, total: THEMES.length })}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('themes.next')}
          onPress={() => showAdjacentTheme(1)}
        />
      </View>
      <ApplyThemeButton theme={theme} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.lg,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  // Bottom alignment keeps the arrows at one position when a name wraps.
  pager: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  titles: { flex: 1 },
});
