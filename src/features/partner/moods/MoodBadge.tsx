import { StyleSheet, View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import { EMOJI_BY_MOOD_VALUE, type MoodValue } from '../../../domain/moods';
import { useTheme } from '../../../hooks/useTheme';
import { applyAlpha } from '../../../theme/color';

const EMOJI_RATIO = 0.54;

interface MoodBadgeProps {
  author: 'own' | 'partner';
  value: MoodValue | null;
  size: number;
}

/** A mood or a craving inside a ring that has the colour of its author's avatar. */
export function MoodBadge({ author, value, size }: MoodBadgeProps) {
  const { colors } = useTheme();
  const color = author === 'own' ? colors.accent : colors.accentSecondary;
  const ringStyle = value
    ? { borderColor: color, backgroundColor: applyAlpha(color, 0.12) }
    : { borderColor: applyAlpha(color, 0.6), borderStyle: 'dashed' as const };
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, borderRadius: size / 2 }, ringStyle]}
    >
      {value && <Emoji emoji={EMOJI_BY_MOOD_VALUE[value]} size={size * EMOJI_RATIO} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
