import Smile from 'lucide-react-native/icons/smile';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { Emoji } from '../../../components/Emoji';
import { EMOJI_BY_MOOD_VALUE, type MoodField, type MoodValue } from '../../../domain/moods';
import { useTheme } from '../../../hooks/useTheme';
import { applyAlpha } from '../../../theme/color';
import { iconSize } from '../../../theme/tokens';

const EMOJI_RATIO = 0.54;
const PLACEHOLDER_ICONS = { mood: Smile, craving: Utensils };

interface MoodBadgeProps {
  author: 'own' | 'partner';
  field: MoodField;
  value: MoodValue | null;
  size: number;
}

/** A mood or a craving inside a ring that has the colour of its author's avatar. */
export function MoodBadge({ author, field, value, size }: MoodBadgeProps) {
  const { colors } = useTheme();
  const color = author === 'own' ? colors.accent : colors.accentSecondary;
  const PlaceholderIcon = PLACEHOLDER_ICONS[field];
  const ringStyle = value
    ? { borderColor: color, backgroundColor: applyAlpha(color, 0.12) }
    : { borderColor: applyAlpha(color, 0.6), borderStyle: 'dashed' as const };
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, borderRadius: size / 2 }, ringStyle]}
    >
      {value ? (
        <Emoji emoji={EMOJI_BY_MOOD_VALUE[value]} size={size * EMOJI_RATIO} />
      ) : (
        <PlaceholderIcon size={iconSize.sm} color={applyAlpha(color, 0.6)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
