import type { DateTime } from 'luxon';
import { getLocalDate } from '../../domain/calendarDate';
import { listUpcomingTargets, type CountdownTarget } from '../../domain/countdownTargets';
import { getPremiumSource } from '../../domain/entitlement';
import { isPrivateRecord } from '../../domain/records';
import { isWidgetLocked, WIDGET_NAMES, type WidgetName } from '../../domain/widgets';
import type { WidgetContent } from '../../services/WidgetData';
import type { WidgetSnapshot, WidgetTimelineEntry } from '../../services/Widgets';
import { getActiveTheme } from '../../theme/themes';
import { buildMessageContent } from './messageContent';
import { buildWidgetContent } from './widgetContent';
import type { WidgetSources } from './widgetSources';

/** A private plan may be a surprise, so it reaches no widget. */
function listWidgetTargets(
  { couple, plans, language }: WidgetSources,
  now: DateTime,
): CountdownTarget[] {
  const sharedPlans = plans.filter((plan) => !isPrivateRecord(plan));
  return couple ? listUpcomingTargets({ couple, plans: sharedPlans, language }, now) : [];
}

function isPremiumAt({ grants }: WidgetSources, now: DateTime): boolean {
  return getPremiumSource(grants, now.toMillis()) !== null;
}

function createSnapshot(
  sources: WidgetSources,
  now: DateTime,
  buildContent: (name: WidgetName) => WidgetContent,
): WidgetSnapshot {
  const themeId = getActiveTheme(sources.themeId, isPremiumAt(sources, now)).id;
  const entries = WIDGET_NAMES.map((name) => [name, { content: buildContent(name), themeId }]);
  return Object.fromEntries(entries) as WidgetSnapshot;
}

/**
 * Builds the display data of every widget at `now`. A timeline passes the `knownTargets` of its first
 * day, so that each plan is converted to the local time zone once.
 */
export function buildWidgetSnapshot(
  sources: WidgetSources,
  now: DateTime,
  knownTargets: readonly CountdownTarget[] = listWidgetTargets(sources, now),
): WidgetSnapshot {
  const { couple, t } = sources;
  const today = getLocalDate(now);
  const targets = knownTargets.filter(({ date }) => date >= today);
  const isPremium = isPremiumAt(sources, now);
  return createSnapshot(sources, now, (name) => {
    if (!couple) return buildMessageContent(name, 'notSetUp', t);
    if (isWidgetLocked(name, isPremium)) return buildMessageContent(name, 'locked', t);
    return buildWidgetContent(name, { ...sources, couple, targets, now });
  });
}

/**
 * Yields `dayCount` entries, for `now` and the following local midnights. A final entry without
 * numbers follows them, because a widget displays its last entry indefinitely.
 */
export function* generateWidgetTimeline(
  sources: WidgetSources,
  now: DateTime,
  dayCount: number,
): Generator<WidgetTimelineEntry> {
  const targets = listWidgetTargets(sources, now);
  yield { startsAt: now.toMillis(), snapshot: buildWidgetSnapshot(sources, now, targets) };
  // Without a couple, the data does not depend on the date.
  if (!sources.couple) return;

  for (let dayIndex = 1; dayIndex <= dayCount; dayIndex += 1) {
    const midnight = now.plus({ days: dayIndex }).startOf('day');
    const snapshot =
      dayIndex < dayCount
        ? buildWidgetSnapshot(sources, midnight, targets)
        : createSnapshot(sources, midnight, (name) =>
            buildMessageContent(name, 'expired', sources.t),
          );
    yield { startsAt: midnight.toMillis(), snapshot };
  }
}
