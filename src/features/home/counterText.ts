import type { TFunction } from 'i18next';
import type { DateTime } from 'luxon';
import {
  countDaysTogether,
  getCounterBreakdown,
  getElapsedMonths,
  getElapsedWeeks,
  type CounterUnit,
} from '../../domain/counter';
import type { CoupleData } from '../../domain/recordData';
import type { Formatter } from '../../i18n/formatter';

export interface CounterFigure {
  numeral: string;
  caption: string;
}

export interface CounterText {
  figures: CounterFigure[];
  detail: string;
}

interface CounterSources {
  couple: CoupleData;
  now: DateTime;
  t: TFunction;
  formatter: Formatter;
}

const CAPTION_KEYS = {
  daysTogether: 'targets.daysTogether',
  weeksTogether: 'home.counter.weeksTogether',
  monthsTogether: 'home.counter.monthsTogether',
  years: 'home.counter.yearUnit',
  months: 'home.counter.monthUnit',
  days: 'targets.dayUnit',
} as const;

export function getCounterText(
  unit: CounterUnit,
  { couple, now, t, formatter }: CounterSources,
): CounterText {
  const createFigure = (count: number, caption: keyof typeof CAPTION_KEYS): CounterFigure => ({
    numeral: formatter.formatNumber(count),
    caption: t(CAPTION_KEYS[caption], { count }),
  });
  const formatDetail = (extraDayCount: number) =>
    extraDayCount > 0
      ? t('home.counter.extraDays', { count: extraDayCount })
      : t('targets.since', { date: formatter.formatDate(couple.startDate, 'full') });

  switch (unit) {
    case 'days':
      return {
        figures: [createFigure(countDaysTogether(couple, now), 'daysTogether')],
        detail: formatDetail(0),
      };
    case 'weeks': {
      const { weeks, days } = getElapsedWeeks(couple.startDate, now);
      return { figures: [createFigure(weeks, 'weeksTogether')], detail: formatDetail(days) };
    }
    case 'months': {
      const { months, days } = getElapsedMonths(couple.startDate, now);
      return { figures: [createFigure(months, 'monthsTogether')], detail: formatDetail(days) };
    }
    case 'breakdown': {
      const { years, months, days, hours, minutes } = getCounterBreakdown(couple.startDate, now);
      return {
        figures: [
          createFigure(years, 'years'),
          createFigure(months, 'months'),
          createFigure(days, 'days'),
        ],
        detail: t('home.counter.hoursAndMinutes', { hours, minutes }),
      };
    }
  }
}

/** Returns the visible text in reading order, for a screen reader. */
export function formatCounterLabel({ figures, detail }: CounterText): string {
  return [...figures.map(({ numeral, caption }) => `${numeral} ${caption}`), detail].join(', ');
}
