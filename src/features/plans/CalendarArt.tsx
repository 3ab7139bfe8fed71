import { useMemo } from 'react';
import { Drawing } from '../../components/art/Drawing';
import { useTheme } from '../../hooks/useTheme';
import { CALENDAR_PAGE_BOUNDS, drawCalendarPage } from '../../theme/art/calendarPage';

export function CalendarArt() {
  const { colors } = useTheme();
  const shapes = useMemo(() => drawCalendarPage(colors), [colors]);
  return (
    <Drawing shapes={shapes} bounds={CALENDAR_PAGE_BOUNDS} width={CALENDAR_PAGE_BOUNDS.width} />
  );
}
