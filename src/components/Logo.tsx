import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';

/** Two interlocked rings. `size` is the width. */
export function Logo({ size = 32 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={(size * 24) / 36} viewBox="0 0 36 24">
      <G fill="none" strokeWidth={2.4}>
        <Circle cx={12} cy={12} r={10} stroke={colors.accent} />
        <Circle cx={24} cy={12} r={10} stroke={colors.accentSecondary} />
        <Path d="M12 2 A10 10 0 0 1 22 12" stroke={colors.accent} />
      </G>
    </Svg>
  );
}
