import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { getThemeName } from '../../i18n/themeText';
import { iconSize, radius, spacing } from '../../theme/tokens';
import { ThemeThumbnail, type ThemeThumbnailProps } from './ThemeThumbnail';
import { useThemeStatus } from './useThemeStatus';

const OUTLINE_WIDTH = 2;
const OUTLINE_GAP = 3;
/** The space around the picture, which holds the active theme's outline. */
export const TILE_INSET = OUTLINE_WIDTH + OUTLINE_GAP;

export function ThemeTile({ theme, couple, width }: ThemeThumbnailProps) {
  const { t } = useTranslation();
  const screenColors = useTheme().colors;
  const status = useThemeStatus(theme);
  const name = getThemeName(theme, t);
  return (
    <SpringPressable
      aria-label={status === 'available' ? name : t(`themes.${status}Label`, { theme: name })}
      onPress={() => router.navigate(`/themes/${theme.id}`)}
      style={[styles.tile, { width }, status === 'active' && { borderColor: screenColors.accent }]}
    >
      <View style={[styles.picture, { backgroundColor: theme.colors.background }]}>
        <ThemeThumbnail theme={theme} couple={couple} width={width - TILE_INSET * 2} />
        <View style={styles.caption}>
          <Text
            variant="calloutStrong"
            maxScale={1.25}
            style={[styles.name, { color: theme.colors.foreground }]}
          >
            {name}
          </Text>
          {status === 'locked' && <Lock size={iconSize.sm} color={theme.colors.mutedForeground} />}
          {status === 'active' && (
            <Check size={iconSize.sm} color={theme.colors.accent} strokeWidth={3} />
          )}
        </View>
        <View
          style={[StyleSheet.absoluteFill, styles.border, { borderColor: screenColors.border }]}
        />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    padding: OUTLINE_GAP,
    borderWidth: OUTLINE_WIDTH,
    borderColor: 'transparent',
    borderRadius: radius.lg + TILE_INSET,
  },
  picture: { flexGrow: 1, borderRadius: radius.lg, overflow: 'hidden' },
  border: { borderRadius: radius.lg, borderWidth: 1 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginTop: -spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  name: { flex: 1 },
});
