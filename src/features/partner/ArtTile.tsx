import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export const TILE_GAP = spacing.md;

/** Leaves room for the feed on a short screen. */
const MAX_ART_HEIGHT_RATIO = 0.17;

interface ArtTileProps {
  label: string;
  caption: string;
  onPress: () => void;
  renderArt: (size: number) => ReactNode;
}

/** One of two tiles that share the width of the screen. */
export function ArtTile({ label, caption, onPress, renderArt }: ArtTileProps) {
  const { width, height } = useWindowDimensions();
  const tileWidth = (width - 2 * spacing.page - TILE_GAP) / 2;
  const artSize = Math.floor(Math.min(tileWidth - 2 * spacing.md, height * MAX_ART_HEIGHT_RATIO));
  return (
    <Card label={label} onPress={onPress} style={styles.tile}>
      {renderArt(artSize)}
      <Text variant="calloutStrong" align="center" maxScale={1.5}>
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
