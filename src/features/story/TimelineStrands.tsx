import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

export const TIMELINE_WIDTH = 48;

const STRAND_OFFSET = 7;

interface TimelineStrandsProps {
  /** The strands cross at the edges of a row, so they swap sides from one row to the next. */
  isMirrored: boolean;
  hasTopHalf: boolean;
  hasBottomHalf: boolean;
}

/** Draws one row's part of the two strands, stretched to the row's height. */
export const TimelineStrands = memo(function TimelineStrands({
  isMirrored,
  hasTopHalf,
  hasBottomHalf,
}: TimelineStrandsProps) {
  const { colors } = useTheme();
  const offset = isMirrored ? -STRAND_OFFSET : STRAND_OFFSET;

  function buildStrandPath(x: number): string {
    const topHalf = hasTopHalf ? `M 0 0 Q ${x} 20 ${x} 50` : `M ${x} 50`;
    return hasBottomHalf ? `${topHalf} Q ${x} 80 0 100` : topHalf;
  }

  return (
    <View aria-hidden style={styles.column}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-TIMELINE_WIDTH / 2} 0 ${TIMELINE_WIDTH} 100`}
        preserveAspectRatio="none"
        fill="none"
        strokeWidth={1.75}
      >
        <Path d={buildStrandPath(offset)} stroke={colors.accentSecondary} />
        <Path d={buildStrandPath(-offset)} stroke={colors.accent} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, left: 0, width: TIMELINE_WIDTH },
});
