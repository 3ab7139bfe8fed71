import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

const TILE_PADDING = 14;

export const cardStyles = StyleSheet.create({
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  largeTile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    paddingHorizontal: TILE_PADDING,
  },
  smallTile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: TILE_PADDING,
  },
  splitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  shrinkingText: { flexShrink: 1 },
});
