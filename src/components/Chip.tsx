import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { iconSize, MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { Emoji } from './Emoji';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  emoji?: string;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, emoji, isSelected }: ChipProps) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent : colors.containerRaised;
  return (
    <SpringPressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor, borderColor: colors.border }]}
    >
      {emoji ? <Emoji emoji={emoji} size={iconSize.sm} /> : null}
      <Text variant="calloutStrong" tone={isSelected ? 'onAccent' : 'default'} style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
