import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { spacing } from '../../theme/tokens';
import { useTileWidth } from './useTileWidth';

export const TILE_GAP = spacing.md;

/** Fractions of the window height at which the newest feed item stays visible. */
const REGULAR_ART_RATIO = 0.17;
const COMPACT_ART_RATIO = 0.12;
/** Fits the heart's caption on one line in any language, at a text scale of 1. */
const REFERENCE_TILE_WIDTH = 128;

interface ArtTileProps {
  label: string;
  caption: string;
  onPress: () => void;
  renderArt: (size: number) => ReactNode;
}

/** One of two tiles that share the width of the screen. */
export function ArtTile({ label, caption, onPress, renderArt }: ArtTileProps) {
  const { height } = useWindowDimensions();
  const tileWidth = useTileWidth(2, TILE_GAP);
  const artRatio = useIsCompactLayout() ? COMPACT_ART_RATIO : REGULAR_ART_RATIO;
  const artSize = Math.floor(Math.min(tileWidth - 2 * spacing.md, height * artRatio));
  return (
    <Card label={label} onPress={onPress} style={styles.tile}>
      {renderArt(artSize)}
      <Text variant="calloutStrong" align="center" maxScale={tileWidth / REFERENCE_TILE_WIDTH}>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.md,
  },
});
