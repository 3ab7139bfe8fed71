import { StyleSheet, View } from 'react-native';
import { Section } from '../../../components/Section';
import { SpringPressable } from '../../../components/SpringPressable';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import { MIN_TARGET_SIZE, radius, spacing } from '../../../theme/tokens';

interface NumberGridProps {
  label: string;
  options: readonly number[];
  formatOption: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
}

/** A radio group in six columns. */
export function NumberGrid({ label, options, formatOption, value, onChange }: NumberGridProps) {
  const { colors } = useTheme();
  return (
    <Section title={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isSelected = option === value;
          return (
            <SpringPressable
              key={option}
              role="radio"
              aria-checked={isSelected}
              haptic="selection"
              style={styles.cell}
              onPress={() => onChange(option)}
            >
              <View
                style={[
                  styles.tile,
                  { backgroundColor: isSelected ? colors.accent : colors.control },
                ]}
              >
                <Text
                  variant="bodyStrong"
                  tone={isSelected ? 'onAccent' : 'default'}
                  maxScale={1.6}
                >
                  {formatOption(option)}
                </Text>
              </View>
            </SpringPressable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xxs },
  cell: { width: '16.66%', height: MIN_TARGET_SIZE + spacing.xs, padding: spacing.xxs },
  tile: { flex: 1, borderRadius: radius.sm, alignItems: 'center', justifyContent: 'center' },
});
