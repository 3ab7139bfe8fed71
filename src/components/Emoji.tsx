import { Text } from 'react-native';
import { useTheme } from '../hooks/useTheme';

const LINE_HEIGHT_RATIO = 1.3;

export function Emoji({ emoji, size = 24 }: { emoji: string; size?: number }) {
  const { colors } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={{ fontSize: size, lineHeight: size * LINE_HEIGHT_RATIO, color: colors.foreground }}
    >
      {emoji}
    </Text>
  );
}
