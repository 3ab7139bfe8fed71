import type { TFunction } from 'i18next';
import type { DateTime } from 'luxon';
import { countDaysAway } from '../../domain/calendarDate';
import type { CountdownTarget } from '../../domain/countdownTargets';
import { countDaysTogether } from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import type { Formatter } from '../../i18n/formatter';
import { formatDaysAway, getTargetTitle } from '../../i18n/targetText';
import type { SmartContent, WidgetCountdown, WidgetStatistic } from '../../services/WidgetData';
import type { Names } from '../../store/coupleActions';
import { getCountdownUrl, HOME_URL } from './widgetUrls';

export interface ContentContext extends Names {
  couple: CoupleData;
  /** The targets of `now`'s date and later, soonest first, without private plans. */
  targets: readonly CountdownTarget[];
  now: DateTime;
  formatter: Formatter;
  t: TFunction;
}

export function buildDaysTogether(context: ContentContext): SmartContent['daysTogether'] {
  const { couple, now, formatter, t } = context;
  const count = countDaysTogether(couple, now);
  return {
    value: formatter.formatNumber(count),
    unit: t('targets.dayUnit', { count }),
    caption: t('targets.daysTogether', { count }),
    url: HOME_URL,
    accessibilityLabel: t('widgets.accessibility.daysTogether', { count }),
  };
}

export function buildCountdown(
  target: CountdownTarget,
  { now, formatter, t }: ContentContext,
): WidgetCountdown {
  const daysAway = countDaysAway(target.date, now);
  const daysAwayText = formatDaysAway(daysAway, t);
  const title = getTargetTitle(target, t);
  return {
    emoji: 'plan' in target ? target.plan.data.emoji : '',
    title,
    value: daysAway === 0 ? daysAwayText : formatter.formatNumber(daysAway),
    unit: daysAway === 0 ? '' : t('targets.dayUnit', { count: daysAway }),
    url: getCountdownUrl(target.id),
    accessibilityLabel: t('widgets.accessibility.countdown', { title, daysAway: daysAwayText }),
  };
}

export function buildStatistic(target: CountdownTarget, context: ContentContext): WidgetStatistic {
  const { title, value, url, accessibilityLabel } = buildCountdown(target, context);
  const isToday = countDaysAway(target.date, context.now) === 0;
  const caption = isToday ? title : context.t('widgets.until', { title });
  return { value, caption, url, accessibilityLabel };
}
