import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme/tokens';
import { useTileWidth } from './useTileWidth';

const GRID_GAP = spacing.sm;
/** Fits the longest word of any language's labels at a text scale of 1. */
const REFERENCE_TILE_WIDTH = 100;

export function OptionGrid({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

interface OptionTileProps {
  label: string;
  isSelected: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

/** A radio button of an `OptionGrid`, with `children` as its picture. */
export function OptionTile({
  label,
  isSelected,
  isLocked = false,
  onPress,
  children,
}: PropsWithChildren<OptionTileProps>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const width = useTileWidth(useIsLargeText() ? 2 : 3, GRID_GAP);
  // The tile grows to its full width, so that rounding cannot wrap a row.
  const flexBasis = width - GRID_GAP;
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.containerRaised, borderColor: colors.accent }
    : { backgroundColor: colors.container, borderColor: colors.border };
  return (
    <SpringPressable
      role="radio"
      aria-label={isLocked ? t('partner.locked', { feature: label }) : label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.tile, { flexBasis }, surfaceStyle]}
    >
      {children}
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        tone={isSelected ? 'accent' : 'default'}
        align="center"
        maxScale={width / REFERENCE_TILE_WIDTH}
      >
        {label}
      </Text>
      {isLocked && (
        <View style={styles.lock}>
          <Lock size={14} color={colors.highlight} />
        </View>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1.5,
  },
  lock: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
