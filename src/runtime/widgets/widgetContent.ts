import { getAnniversaryProgress } from '../../domain/anniversary';
import { countDaysAway } from '../../domain/calendarDate';
import type { PlanKind } from '../../domain/recordData';
import { selectHighestScoredTarget } from '../../domain/targetScore';
import type { WidgetName } from '../../domain/widgets';
import { formatDaysAway } from '../../i18n/targetText';
import type { WidgetContent, WidgetLink } from '../../services/WidgetData';
import {
  buildCountdown,
  buildDaysTogether,
  buildStatistic,
  type ContentContext,
} from './contentParts';
import { buildMessageContent, joinAccessibilityLabels } from './messageContent';
import { HOME_URL, PLANS_URL } from './widgetUrls';

/** The row count of the largest plan list. */
const MAX_ROW_COUNT = 8;

function describeLinks(heading: string, links: readonly WidgetLink[]): string {
  return joinAccessibilityLabels([heading, ...links.map((link) => link.accessibilityLabel)]);
}

function buildSmartContent(context: ContentContext): WidgetContent {
  const { couple, targets, now, t } = context;
  const target = selectHighestScoredTarget(targets, now);
  if (!target) throw new RangeError('targets must include the next anniversary');
  const countdown = buildCountdown(target, context);
  const daysTogether = buildDaysTogether(context);
  const daysAwayText = formatDaysAway(countDaysAway(target.date, now), t);
  return {
    layout: 'smart',
    daysTogether,
    progress: getAnniversaryProgress(couple.startDate, now),
    // An anniversary's title is only a material, such as "Cotton", so the label names its kind.
    label: target.kind === 'anniversary' ? t('targets.kind.anniversary') : t('widgets.upNext'),
    title: countdown.title,
    daysAwayText,
    inlineText: t('widgets.inline', { title: countdown.title, daysAway: daysAwayText }),
    url: countdown.url,
    accessibilityLabel: describeLinks(daysTogether.accessibilityLabel, [countdown]),
  };
}

function buildCountdownContent(
  name: WidgetName,
  kind: PlanKind,
  context: ContentContext,
): WidgetContent | null {
  const target = context.targets.find((candidate) => candidate.kind === kind);
  if (!target) return null;
  return {
    ...buildCountdown(target, context),
    layout: 'countdown',
    label: context.t(`widgets.label.${name}`),
    dateText: context.formatter.formatDate(target.date, 'weekdayDayMonth'),
  };
}

function buildListContent(context: ContentContext): WidgetContent | null {
  const planTargets = context.targets.filter((target) => 'plan' in target);
  if (planTargets.length === 0) return null;
  const label = context.t('widgets.label.PlanListWidget');
  const rows = planTargets.slice(0, MAX_ROW_COUNT).map((target) => buildCountdown(target, context));
  return {
    layout: 'list',
    label,
    countText: context.t('widgets.planCount', { count: planTargets.length }),
    rows,
    url: PLANS_URL,
    accessibilityLabel: describeLinks(label, rows),
  };
}

function buildBoardContent(context: ContentContext): WidgetContent {
  const { ownName, partnerName, targets, t } = context;
  const title =
    ownName && partnerName
      ? t('common.coupleNames', { ownName, partnerName })
      : t('widgets.label.BoardWidget');
  const nextTargets = [
    targets.find(({ kind }) => kind === 'anniversary'),
    targets.find(({ kind }) => kind === 'milestone'),
  ].filter((target) => target !== undefined);
  const statistics = [
    buildDaysTogether(context),
    ...nextTargets.map((target) => buildStatistic(target, context)),
  ];
  return {
    layout: 'board',
    title,
    statistics,
    url: HOME_URL,
    accessibilityLabel: describeLinks(title, statistics),
  };
}

/** Builds the content of an unlocked widget. */
export function buildWidgetContent(name: WidgetName, context: ContentContext): WidgetContent {
  const { t } = context;
  switch (name) {
    case 'SmartWidget':
      return buildSmartContent(context);
    case 'NextReunionWidget':
      return (
        buildCountdownContent(name, 'reunion', context) ?? buildMessageContent(name, 'noReunion', t)
      );
    case 'NextPlanWidget':
      return buildCountdownContent(name, 'plan', context) ?? buildMessageContent(name, 'noPlan', t);
    case 'PlanListWidget':
      return buildListContent(context) ?? buildMessageContent(name, 'noPlan', t);
    case 'BoardWidget':
      return buildBoardContent(context);
  }
}
