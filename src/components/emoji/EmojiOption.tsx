import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, radius } from '../../theme/tokens';
import { Emoji } from '../Emoji';
import { SpringPressable } from '../SpringPressable';

interface EmojiOptionProps {
  emoji: string;
  label?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function EmojiOption({ emoji, label, isSelected, onPress }: EmojiOptionProps) {
  const { colors } = useTheme();
  const borderStyle = isSelected
    ? { borderWidth: 2, borderColor: colors.accent }
    : { borderWidth: 1, borderColor: colors.border };
  return (
    <SpringPressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={[styles.option, borderStyle, { backgroundColor: colors.containerRaised }]}
    >
      <Emoji emoji={emoji} size={22} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  option: {
    width: MIN_TARGET_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
