import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { CounterUnit } from '../../domain/counter';
import { getRingNumeralSize } from '../../theme/art/numeralSize';
import { spacing } from '../../theme/tokens';
import type { CounterText } from './counterText';
import { UnitDots } from './UnitDots';
import { useSceneScale } from './useSceneScale';

/** In scene units. */
const BREAKDOWN_NUMERAL_SIZE = 41;
const DETAIL_WIDTH = 180;
/** The ring does not grow with the text. */
const MAX_TEXT_SCALE = 1.25;

export function CounterFace({ unit, figures, detail }: CounterText & { unit: CounterUnit }) {
  const scale = useSceneScale();
  const isBreakdown = figures.length > 1;
  const maxScale = Math.max(1, MAX_TEXT_SCALE * scale);
  return (
    <View testID="counter-face" style={styles.face}>
      <View style={[styles.figures, { gap: spacing.md * scale }]}>
        {figures.map(({ numeral, caption }, index) => (
          <View key={index} style={styles.figure}>
            <Text
              variant="display"
              size={(isBreakdown ? BREAKDOWN_NUMERAL_SIZE : getRingNumeralSize(numeral)) * scale}
            >
              {numeral}
            </Text>
            <Text
              variant={isBreakdown ? 'caption' : 'bodyStrong'}
              tone={isBreakdown ? 'muted' : 'default'}
              maxScale={maxScale}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {caption}
            </Text>
          </View>
        ))}
      </View>
      <Text
        variant={isBreakdown ? 'bodyStrong' : 'caption'}
        tone={isBreakdown ? 'default' : 'muted'}
        align="center"
        maxScale={maxScale}
        style={{
          maxWidth: DETAIL_WIDTH * scale,
          marginTop: isBreakdown ? spacing.md : spacing.xxs,
        }}
      >
        {detail}
      </Text>
      <UnitDots activeUnit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xxl },
  figures: { flexDirection: 'row', maxWidth: '90%' },
  figure: { alignItems: 'center', flexShrink: 1, minWidth: 42 },
});
