import { StyleSheet, View } from 'react-native';
import { buildWaveform, MAX_LEVEL, WAVEFORM_BAR_COUNT } from '../../../domain/waveform';
import { applyAlpha } from '../../../theme/color';
import { radius } from '../../../theme/tokens';

const HEIGHT = 28;
const BAR_WIDTH = 3;
const UNPLAYED_ALPHA = 0.35;

interface WaveformProps {
  levels?: readonly number[];
  color: string;
  /** The fraction of the bars that has the full colour. */
  progress?: number;
}

export function Waveform({ levels = [], color, progress = 1 }: WaveformProps) {
  const unplayedColor = applyAlpha(color, UNPLAYED_ALPHA);
  return (
    <View style={styles.row}>
      {buildWaveform(levels).map((level, index) => {
        const height = BAR_WIDTH + ((HEIGHT - BAR_WIDTH) * level) / MAX_LEVEL;
        const backgroundColor = index < progress * WAVEFORM_BAR_COUNT ? color : unplayedColor;
        return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 2,
    height: HEIGHT,
  },
  bar: { width: BAR_WIDTH, flexShrink: 1, borderRadius: radius.pill },
});
