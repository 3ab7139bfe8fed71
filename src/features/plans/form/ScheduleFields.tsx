import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateRow } from '../../../components/calendar/DateRow';
import { ListGroup } from '../../../components/ListGroup';
import { addToDate, getLocalDate, type CalendarDate } from '../../../domain/calendarDate';
import { resolveFormTime, type PlanFormValues } from '../../../domain/planForm';
import { useFormatter } from '../../../hooks/useLocale';
import { useNow } from '../../../hooks/useTime';
import { TimeRow } from './TimeRow';
import { TimeZoneRow } from './TimeZoneRow';

const MAX_YEARS_AHEAD = 20;

interface ScheduleFieldsProps {
  control: Control<PlanFormValues>;
  /** Stays selectable even when it is in the past. */
  initialDate: CalendarDate;
}

export function ScheduleFields({ control, initialDate }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const { formatCity, formatDate, formatTime } = useFormatter();
  const now = useNow();
  const kind = useWatch({ control, name: 'kind' });
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const { field: timeZone } = useController({ control, name: 'tz' });

  const zonedTime = resolveFormTime({ date: date.value, time: time.value, tz: timeZone.value });
  const localTime = zonedTime.setZone(now.zone);
  const isRemote = zonedTime.offset !== localTime.offset;
  const today = getLocalDate(now.setZone(zonedTime.zone));

  function getFootnote(): string | undefined {
    if (zonedTime.hour !== time.value.hour || zonedTime.minute !== time.value.minute) {
      return t('plans.form.skippedTime', { time: formatTime(zonedTime) });
    }
    if (!isRemote) return undefined;
    const localDate = getLocalDate(localTime);
    return localDate === date.value
      ? t('plans.form.localTime', { time: formatTime(localTime) })
      : t('plans.form.localDateTime', {
          time: formatTime(localTime),
          date: formatDate(localDate, 'dayMonth'),
        });
  }

  return (
    <ListGroup title={t('plans.form.when')} footnote={getFootnote()}>
      <DateRow
        label={t('plans.form.date')}
        value={date.value}
        onChange={date.onChange}
        dateStyle={zonedTime.year === now.year ? 'weekdayDayMonth' : 'full'}
        minDate={initialDate < today ? initialDate : today}
        maxDate={addToDate(today, { years: MAX_YEARS_AHEAD })}
      />
      <TimeRow
        value={time.value}
        onChange={time.onChange}
        description={
          isRemote && kind === 'plan'
            ? t('plans.inCity', { city: formatCity(timeZone.value) })
            : undefined
        }
      />
      {kind === 'reunion' && <TimeZoneRow value={timeZone.value} onChange={timeZone.onChange} />}
    </ListGroup>
  );
}
