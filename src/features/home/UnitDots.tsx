import { StyleSheet, View } from 'react-native';
import { COUNTER_UNITS, type CounterUnit } from '../../domain/counter';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme/tokens';

export function UnitDots({ activeUnit }: { activeUnit: CounterUnit }) {
  const { colors } = useTheme();
  return (
    <View style={styles.dots}>
      {COUNTER_UNITS.map((unit) => (
        <View
          key={unit}
          style={[
            styles.dot,
            unit === activeUnit
              ? { width: spacing.lg, backgroundColor: colors.accent }
              : { backgroundColor: colors.disabledForeground },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { position: 'absolute', bottom: '13%', flexDirection: 'row', gap: 5 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
