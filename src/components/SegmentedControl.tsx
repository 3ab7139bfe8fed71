import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TARGET_SIZE, radius, spacing } from '../theme/tokens';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.container, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.accent }]}
          >
            <Text
              variant="calloutStrong"
              tone={isSelected ? 'onAccent' : 'muted'}
              align="center"
              maxScale={1.5}
            >
              {option.label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xxs, borderRadius: radius.xl, borderWidth: 1 },
  segment: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.xl,
  },
});
