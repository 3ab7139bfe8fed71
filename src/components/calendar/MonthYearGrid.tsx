import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { radius, spacing } from '../../theme/tokens';
import { playHaptic } from '../haptics';
import { Text } from '../Text';

const COLUMN_COUNT = 3;
const ROW_HEIGHT = 50;
const ROWS_ABOVE_SELECTION = 2.5;

interface MonthYearGridProps {
  label: string;
  unit: 'month' | 'year';
  dates: readonly CalendarDate[];
  selectedDate: CalendarDate;
  isDateDisabled?: (date: CalendarDate) => boolean;
  onSelect: (date: CalendarDate) => void;
}

/** The month list or the year list. It opens scrolled to `selectedDate`. */
export function MonthYearGrid({
  label,
  unit,
  dates,
  selectedDate,
  isDateDisabled,
  onSelect,
}: MonthYearGridProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const scrollViewRef = useRef<ScrollView>(null);

  function scrollToSelection(): void {
    const rowIndex = Math.floor(dates.indexOf(selectedDate) / COLUMN_COUNT);
    const y = Math.max(0, rowIndex - ROWS_ABOVE_SELECTION) * ROW_HEIGHT;
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="group"
      aria-label={label}
      nestedScrollEnabled
      onContentSizeChange={scrollToSelection}
      style={styles.viewport}
      contentContainerStyle={styles.grid}
    >
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        const isDisabled = isDateDisabled?.(date);
        const unselectedTone = isDisabled ? 'disabled' : 'default';
        return (
          <Pressable
            key={date}
            role="button"
            accessibilityState={{ selected: isSelected }}
            disabled={isDisabled}
            onPress={() => {
              playHaptic('selection');
              onSelect(date);
            }}
            style={({ pressed }) => [
              styles.option,
              pressed && { backgroundColor: colors.control },
              isSelected && { backgroundColor: colors.accent },
            ]}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              tone={isSelected ? 'onAccent' : unselectedTone}
              size={15}
              maxScale={1.2}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {formatDate(date, unit)}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { marginTop: spacing.sm, marginHorizontal: spacing.sm },
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'space-evenly',
    paddingBottom: spacing.xs,
  },
  label: { textTransform: 'capitalize' },
  option: {
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
