import type { TFunction } from 'i18next';
import type { DateTime } from 'luxon';
import { getAnniversaryProgress } from '../../domain/anniversary';
import { countDaysAway, type CalendarDate } from '../../domain/calendarDate';
import type {
  AnniversaryTarget,
  CountdownTarget,
  MilestoneTarget,
} from '../../domain/countdownTargets';
import { countDaysTogether } from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import { getTargetProgress } from '../../domain/targetProgress';
import type { Formatter } from '../../i18n/formatter';
import { getTargetTitle } from '../../i18n/targetText';
import type { CardContent } from './canvas/Card';
import type { CardSubject, MomentSubject } from './cardSubjects';

/** About one step for each frame of the video's count. */
const MAX_COUNT_STEPS = 150;
/** A new plan's progress is 0, which would leave the video no ring to draw. */
const MIN_PROGRESS = 1 / 3;

export interface ContentSources {
  couple: CoupleData;
  now: DateTime;
  t: TFunction;
  formatter: Formatter;
}

type Figure = Pick<CardContent, 'numerals' | 'unit'>;

const UNIT_KEYS = {
  day: 'targets.daysTogether',
  month: 'home.counter.monthsTogether',
  year: 'share.card.yearsTogether',
  daysToGo: 'countdown.daysToGo',
  daysAgo: 'countdown.daysAgo',
} as const;

function createFigure(
  count: number,
  unit: keyof typeof UNIT_KEYS,
  { t, formatter }: ContentSources,
): Figure {
  const stepCount = Math.min(count, MAX_COUNT_STEPS);
  const numerals = Array.from({ length: stepCount + 1 }, (_, step) =>
    formatter.formatNumber(Math.round((count * step) / stepCount)),
  );
  return { numerals, unit: t(UNIT_KEYS[unit], { count }) };
}

function createDaysAwayFigure(date: CalendarDate, sources: ContentSources): Figure {
  const daysAway = countDaysAway(date, sources.now);
  if (daysAway === 0) return { numerals: [sources.t('targets.today')], unit: '' };
  return createFigure(Math.abs(daysAway), daysAway > 0 ? 'daysToGo' : 'daysAgo', sources);
}

function getDaysTogetherContent(sources: ContentSources): CardContent {
  const { couple, now, t, formatter } = sources;
  return {
    label: '',
    title: '',
    emoji: '',
    ...createFigure(countDaysTogether(couple, now), 'day', sources),
    date: t('targets.since', { date: formatter.formatDate(couple.startDate, 'full') }),
    progress: Math.max(MIN_PROGRESS, getAnniversaryProgress(couple.startDate, now)),
  };
}

function getMomentContent(
  { moment, dayLabel }: MomentSubject,
  sources: ContentSources,
): CardContent {
  const { title, emoji, date } = moment.data;
  return {
    label: dayLabel,
    title,
    emoji,
    ...createDaysAwayFigure(date, sources),
    date: sources.formatter.formatDate(date, 'full'),
    progress: 1,
  };
}

/** Adds the years to an anniversary whose title is a material, such as "Leather". */
function getCountdownLabel(target: CountdownTarget, t: TFunction): string {
  const kindName = t(`targets.kind.${target.kind}`);
  if (target.kind !== 'anniversary' || !target.material) return kindName;
  return `${kindName} · ${t('targets.yearCount', { count: target.yearCount })}`;
}

function getCountdownContent(target: CountdownTarget, sources: ContentSources): CardContent {
  const { couple, now, t, formatter } = sources;
  return {
    label: getCountdownLabel(target, t),
    title: getTargetTitle(target, t),
    emoji: 'plan' in target ? target.plan.data.emoji : '',
    ...createDaysAwayFigure(target.date, sources),
    date: formatter.formatDate(target.date, 'full'),
    progress: Math.max(MIN_PROGRESS, getTargetProgress(target, couple, now)),
  };
}

/** From its day on, an anniversary or a milestone shows the time together that it marks. */
function getCelebrationContent(
  target: AnniversaryTarget | MilestoneTarget,
  sources: ContentSources,
): CardContent {
  const figure =
    target.kind === 'anniversary'
      ? createFigure(target.yearCount, 'year', sources)
      : createFigure(target.count, target.unit, sources);
  return {
    ...getCountdownContent(target, sources),
    ...figure,
    label: getTargetTitle(target, sources.t),
    title: sources.t(`home.celebration.${target.kind}`),
  };
}

export function getCardContent(subject: CardSubject, sources: ContentSources): CardContent {
  switch (subject.kind) {
    case 'daysTogether':
      return getDaysTogetherContent(sources);
    case 'moment':
      return getMomentContent(subject, sources);
    case 'plan':
    case 'reunion':
      return getCountdownContent(subject, sources);
    case 'anniversary':
    case 'milestone':
      return countDaysAway(subject.date, sources.now) > 0
        ? getCountdownContent(subject, sources)
        : getCelebrationContent(subject, sources);
  }
}
