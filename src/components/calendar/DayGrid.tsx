import { Pressable, StyleSheet, View } from 'react-native';
import { parseDate, type CalendarDate } from '../../domain/calendarDate';
import {
  clampDate,
  listMonthWeeks,
  listWeekdayDates,
  type DateRange,
} from '../../domain/calendarGrid';
import { useFormatter } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { radius, spacing } from '../../theme/tokens';
import { playHaptic } from '../haptics';
import { Text } from '../Text';

const MAX_CELL_TEXT_SCALE = 1.3;

interface DayCellProps {
  date: CalendarDate;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: CalendarDate) => void;
}

function DayCell({ date, isSelected, isDisabled, onSelect }: DayCellProps) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const isToday = useToday() === date;
  const unselectedTone = isDisabled ? 'disabled' : 'default';
  return (
    <Pressable
      role="button"
      aria-label={formatDate(date, 'full')}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onSelect(date);
      }}
      style={styles.cell}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.circle,
            isToday && !isSelected && { borderWidth: 1.5, borderColor: colors.accentSecondary },
            pressed && { backgroundColor: colors.control },
            isSelected && { backgroundColor: colors.accent, boxShadow: `0 0 16px ${colors.glow}` },
          ]}
        >
          <Text
            variant={isSelected ? 'bodyStrong' : 'body'}
            tone={isSelected ? 'onAccent' : unselectedTone}
            maxScale={MAX_CELL_TEXT_SCALE}
          >
            {parseDate(date).day}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

interface DayGridProps {
  monthStart: CalendarDate;
  range: DateRange;
  selectedDate: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
}

export function DayGrid({ monthStart, range, selectedDate, onSelect }: DayGridProps) {
  const { firstWeekday, formatDate } = useFormatter();
  return (
    <>
      <View aria-hidden style={styles.weekdays}>
        {listWeekdayDates(firstWeekday).map((date) => (
          <View key={date} style={styles.cell}>
            <Text variant="label" tone="muted" maxScale={MAX_CELL_TEXT_SCALE}>
              {formatDate(date, 'weekdayInitial')}
            </Text>
          </View>
        ))}
      </View>
      {listMonthWeeks(monthStart, firstWeekday).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date === null ? (
              <View key={dayIndex} style={styles.cell} />
            ) : (
              <DayCell
                key={date}
                date={date}
                isSelected={date === selectedDate}
                isDisabled={clampDate(date, range) !== date}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingTop: spacing.sm },
  week: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '100%',
    maxWidth: 42,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
