import type { TFunction } from 'i18next';
import Bell from 'lucide-react-native/icons/bell';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import { DateTime } from 'luxon';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { countWholeMonths, getLocalDate } from '../../domain/calendarDate';
import type { CountdownTarget } from '../../domain/countdownTargets';
import { getDayNumber } from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import { buildReminderSchedule } from '../../domain/reminders';
import { useFormatter } from '../../hooks/useLocale';
import { useNow } from '../../hooks/useTime';
import { NotificationsDeniedNotice } from '../reminders/NotificationsDeniedNotice';
import { RemindersRow } from '../reminders/RemindersRow';
import { useReminderStatus } from '../reminders/useReminderStatus';

/** Uses a unit that the target's title does not. */
function formatTimeTogether(target: CountdownTarget, couple: CoupleData, t: TFunction): string {
  if (target.kind === 'anniversary' && target.material) {
    return t('targets.yearCount', { count: target.yearCount });
  }
  if (target.kind === 'milestone' && target.unit === 'day') {
    return t('targets.monthCount', { count: countWholeMonths(couple.startDate, target.date) });
  }
  return t('countdown.dayCount', { count: getDayNumber(couple, target.date) });
}

function NextReminderRow({ fireTime }: { fireTime: DateTime }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  if (useReminderStatus() !== 'on') return <RemindersRow />;
  return (
    <ListRow
      icon={Bell}
      label={t('countdown.nextReminder')}
      value={t('countdown.reminderTime', {
        date: formatDate(getLocalDate(fireTime), 'dayMonth'),
        time: formatTime(fireTime),
      })}
    />
  );
}

export function CountdownFacts({
  target,
  couple,
}: {
  target: CountdownTarget;
  couple: CoupleData;
}) {
  const { t } = useTranslation();
  const now = useNow();
  const [reminder] = buildReminderSchedule([target], now);
  return (
    <>
      <ListGroup>
        <ListRow
          icon={CalendarHeart}
          label={t('countdown.together')}
          value={formatTimeTogether(target, couple, t)}
        />
        {reminder && (
          <NextReminderRow fireTime={DateTime.fromMillis(reminder.fireAt, { zone: now.zone })} />
        )}
      </ListGroup>
      {reminder && <NotificationsDeniedNotice />}
    </>
  );
}
