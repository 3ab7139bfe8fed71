import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addToDate, type CalendarDate } from '../../domain/calendarDate';
import {
  clampMonth,
  DAYS_PER_WEEK,
  listMonthInEachYear,
  listMonthStarts,
  type DateRange,
} from '../../domain/calendarGrid';
import { useToday } from '../../hooks/useToday';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { Card } from '../Card';
import { CalendarHeader, type CalendarView } from './CalendarHeader';
import { DayGrid } from './DayGrid';
import { MonthYearGrid } from './MonthYearGrid';

const DEFAULT_MIN_DATE = '1930-01-01';
const DEFAULT_FUTURE_YEAR_COUNT = 30;
const MAX_WEEK_COUNT = 6;

export interface CalendarProps extends Partial<DateRange> {
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
}

export function Calendar({ value, onChange, minDate = DEFAULT_MIN_DATE, maxDate }: CalendarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const range = {
    minDate,
    maxDate: maxDate ?? addToDate(today, { years: DEFAULT_FUTURE_YEAR_COUNT }),
  };
  const [monthStart, setMonthStart] = useState(() => clampMonth(value ?? today, range));
  const [view, setView] = useState<CalendarView>('days');

  function showMonth(date: CalendarDate): void {
    setMonthStart(clampMonth(date, range));
    setView('days');
  }

  return (
    <Card style={styles.card}>
      <CalendarHeader
        monthStart={monthStart}
        range={range}
        view={view}
        onChangeView={setView}
        onChangeMonth={showMonth}
      />
      <View style={styles.body}>
        {view === 'days' && (
          <DayGrid monthStart={monthStart} range={range} selectedDate={value} onSelect={onChange} />
        )}
        {view === 'month' && (
          <MonthYearGrid
            label={t('common.calendar.months')}
            unit="month"
            dates={listMonthStarts(monthStart)}
            selectedDate={monthStart}
            isDateDisabled={(date) => clampMonth(date, range) !== date}
            onSelect={showMonth}
          />
        )}
        {view === 'year' && (
          <MonthYearGrid
            label={t('common.calendar.years')}
            unit="year"
            dates={listMonthInEachYear(monthStart, range)}
            selectedDate={monthStart}
            onSelect={showMonth}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    width: '100%',
    // In a narrow window, the card extends into the page margins.
    minWidth: DAYS_PER_WEEK * MIN_TARGET_SIZE + spacing.xs,
    paddingHorizontal: 0,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  // A constant height keeps the arrows at one position in every month.
  body: { height: MAX_WEEK_COUNT * MIN_TARGET_SIZE + spacing.xxl },
});
