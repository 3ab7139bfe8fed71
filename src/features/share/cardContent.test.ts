import {
  buildMomentData,
  buildPlanData,
  buildRecord,
  createDateTime,
} from '../../../test/builders';
import { createPlanTarget } from '../../domain/countdownTargets';
import { findTarget } from '../../domain/findTarget';
import { createI18n } from '../../i18n/createI18n';
import { createFormatter } from '../../i18n/formatter';
import { getFinalNumeral } from './canvas/Card';
import { getCardContent } from './cardContent';
import { DAYS_TOGETHER, type CardSubject } from './cardSubjects';

const couple = { startDate: '2024-05-02', includesToday: false };
const now = createDateTime();
const formatter = createFormatter('en', {
  languageTags: ['en-GB'],
  uses24HourClock: true,
  firstWeekday: 1,
});
const { t } = createI18n('en', formatter.formatNumber);

function getContent(subject: CardSubject) {
  const content = getCardContent(subject, { couple, now, t, formatter });
  return { ...content, figure: `${getFinalNumeral(content)} ${content.unit}`.trim() };
}

function buildPlanTarget(fields = {}) {
  return createPlanTarget(buildRecord('plan', buildPlanData(fields)), now);
}

it('shows the days together since the start date', () => {
  expect(getContent(DAYS_TOGETHER)).toMatchObject({
    figure: '982 days together',
    date: 'since 2 May 2024',
  });
});

it.each([
  ['anniversary-3', 'Leather', '113 days to go'],
  ['day-1000', 'Day 1,000', '18 days to go'],
])('counts down to the upcoming %s', (id, title, figure) => {
  expect(getContent(findTarget(id, couple, null, now)!)).toMatchObject({ title, figure });
});

it.each([
  ['anniversary-1', '1 year together'],
  ['month-6', '6 months together'],
  ['day-982', '982 days together'],
])('shows the time together for the reached %s', (id, figure) => {
  expect(getContent(findTarget(id, couple, null, now)!)).toMatchObject({ figure, progress: 1 });
});

it("shows a plan's own title and emoji", () => {
  expect(getContent(buildPlanTarget())).toMatchObject({ title: 'Concert night', emoji: '🎻' });
});

it.each([
  ['2027-01-10T12:00:00Z', '1 day to go'],
  ['2027-01-09T12:00:00Z', 'Today!'],
  ['2027-01-06T12:00:00Z', '3 days ago'],
])('describes a plan at %s as "%s"', (at, expectedFigure) => {
  expect(getContent(buildPlanTarget({ at })).figure).toBe(expectedFigure);
});

it('shows how long ago a moment was', () => {
  const moment = buildRecord('moment', buildMomentData());

  const content = getContent({ id: moment.id, kind: 'moment', moment, dayLabel: 'Day 100' });

  expect(content).toMatchObject({ label: 'Day 100', title: 'First trip', figure: '882 days ago' });
});

it('fills part of the ring for a plan that was just created', () => {
  expect(getContent(buildPlanTarget()).progress).toBeGreaterThan(0);
});

it('counts up from zero', () => {
  const target = buildPlanTarget({ at: '2027-01-12T12:00:00Z' });

  expect(getContent(target).numerals).toEqual(['0', '1', '2', '3']);
});
