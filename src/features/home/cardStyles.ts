import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

export const cardStyles = StyleSheet.create({
  wideCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  largeTile: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: spacing.md },
  smallTile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  splitRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  shrinkingText: { flexShrink: 1 },
});
