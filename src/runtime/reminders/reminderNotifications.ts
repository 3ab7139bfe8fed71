import type { TFunction } from 'i18next';
import { getCountdownPath } from '../../domain/countdownPath';
import { listUpcomingTargets, type CountdownTarget } from '../../domain/countdownTargets';
import { buildReminderSchedule } from '../../domain/reminders';
import { getTargetTitle } from '../../i18n/targetText';
import type { ScheduledNotification } from '../../services/Notifications';
import { selectCouple } from '../../store/selectors';
import type { RuntimeCore } from '../runtimeCore';

function getReminderTitle(target: CountdownTarget, t: TFunction): string {
  if (target.kind === 'anniversary' || target.kind === 'milestone') {
    return t(`reminders.title.${target.kind}`, { title: getTargetTitle(target, t) });
  }
  // A private plan may be a surprise, and a lock screen is visible to others.
  const { shared, emoji, title } = target.plan.data;
  return shared ? `${emoji} ${title}` : t('reminders.title.privatePlan');
}

/** Returns the reminder schedule of the stored records, as translated notifications. */
export function buildReminderNotifications({
  services,
  store,
  time,
  locale,
}: RuntimeCore): ScheduledNotification[] {
  const couple = selectCouple(store);
  if (!couple) return [];
  const { t } = locale.i18n;
  const { language, formatter } = locale.getState();
  const { now } = time.getState();
  const timeZone = services.clock.getTimeZone();
  const plans = store.records.listRecords('plan');
  const targets = listUpcomingTargets({ couple, plans, language }, now);
  const targetsById = new Map(targets.map((target) => [target.id, target]));

  return buildReminderSchedule(targets, now).flatMap(({ targetId, fireAt, kind }) => {
    const target = targetsById.get(targetId);
    if (!target) return [];
    return {
      id: `${targetId}:${kind}`,
      title: getReminderTitle(target, t),
      body: t(`reminders.body.${kind}`, { date: formatter.formatDate(target.date, 'dayMonth') }),
      path: getCountdownPath(targetId),
      fireAt,
      timeZone,
    };
  });
}
