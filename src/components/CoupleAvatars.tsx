import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme/tokens';
import { Text } from './Text';

const OVERLAP_RATIO = 0.2;
const INITIAL_RATIO = 0.4;

function Avatar({ name, color, size }: { name: string; color: string; size: number }) {
  const [initial] = splitGraphemes(name);
  const marginHorizontal = (-size * OVERLAP_RATIO) / 2;
  return (
    <View
      style={[styles.avatar, { width: size, height: size, marginHorizontal, borderColor: color }]}
    >
      {initial ? (
        <Text variant="subheading" size={size * INITIAL_RATIO} maxScale={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Heart size={size / 3} color={color} fill={color} />
      )}
    </View>
  );
}

interface CoupleAvatarsProps {
  ownName: string;
  partnerName: string;
  size?: number;
}

/** Shows each name's initial, or a heart for an empty name. */
export function CoupleAvatars({ ownName, partnerName, size = 40 }: CoupleAvatarsProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatars, { paddingHorizontal: (size * OVERLAP_RATIO) / 2 }]}>
      <Avatar name={ownName} color={colors.accent} size={size} />
      <Avatar name={partnerName} color={colors.accentSecondary} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row' },
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
