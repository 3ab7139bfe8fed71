import type { DateTime } from 'luxon';
import { createDateTime } from '../../../test/builders';
import { buildOwnGrant } from '../../../test/fakes/premiumGrant';
import { buildPlan, buildWidgetSources } from '../../../test/widgets/widgetStates';
import { IOS_TIMELINE_DAY_COUNT, WIDGET_NAMES } from '../../domain/widgets';
import type { WidgetTimelineEntry } from '../../services/Widgets';
import { buildWidgetSnapshot, generateWidgetTimeline } from './widgetSnapshot';

// The following 60 days contain a daylight-saving change (28 March), the reunion (15 April in Berlin,
// 14 April in UTC) and the anniversary (2 May).
const CLOSED_AT = createDateTime('2027-03-10T21:30');
const DAY_COUNT_AT_CLOSE = 1042;
const SOURCES = buildWidgetSources({
  plans: [
    buildPlan(1, { kind: 'reunion', at: '2027-04-14T22:30:00Z', tz: 'Asia/Tokyo' }),
    buildPlan(2, { at: '2027-03-28T18:00:00Z' }),
  ],
});

function buildTimeline(sources = SOURCES, now = CLOSED_AT) {
  return [...generateWidgetTimeline(sources, now, IOS_TIMELINE_DAY_COUNT)];
}

function getSnapshotAt(timeline: WidgetTimelineEntry[], time: DateTime) {
  return timeline.findLast(({ startsAt }) => startsAt <= time.toMillis())!.snapshot;
}

describe('with the app closed for 60 days', () => {
  const timeline = buildTimeline();
  const days = Array.from({ length: 60 }, (_, index) => CLOSED_AT.plus({ days: index + 1 }));

  it.each(['startOf', 'endOf'] as const)('equals what the app computes at %s each day', (edge) => {
    const times = days.map((day) => day[edge]('day'));

    const snapshots = times.map((time) => getSnapshotAt(timeline, time));

    expect(snapshots).toEqual(times.map((time) => buildWidgetSnapshot(SOURCES, time)));
  });

  it('increases the day count by one each day', () => {
    const contents = days.map((day) => getSnapshotAt(timeline, day).SmartWidget.content);

    expect(contents).toMatchObject(
      days.map((_, index) => ({
        daysTogether: { value: (DAY_COUNT_AT_CLOSE + index + 1).toLocaleString('en-GB') },
      })),
    );
  });

  it('shows the reunion as today on its local date', () => {
    const snapshot = getSnapshotAt(timeline, createDateTime('2027-04-15T00:00'));

    expect(snapshot.NextReunionWidget.content).toMatchObject({ value: 'Today!' });
  });

  it.each([
    ['2027-05-02T00:00', { title: 'Leather', daysAwayText: 'Today!' }],
    ['2027-05-03T00:00', { title: 'Linen', daysAwayText: 'in 365 days' }],
  ])('shows the current anniversary at %s', (time, expected) => {
    expect(getSnapshotAt(timeline, createDateTime(time)).SmartWidget.content).toMatchObject(
      expected,
    );
  });

  it.each(WIDGET_NAMES)('%s has no number past the end of the timeline', (name) => {
    const snapshot = getSnapshotAt(
      timeline,
      CLOSED_AT.plus({ days: IOS_TIMELINE_DAY_COUNT }).startOf('day'),
    );

    expect(JSON.stringify(snapshot[name].content)).not.toMatch(/\d/);
  });
});

describe('generateWidgetTimeline', () => {
  it.each(['plan', 'reunion'] as const)('is unaffected by a private %s', (kind) => {
    const privatePlan = buildPlan(9, { kind, shared: false, at: '2027-03-12T18:00:00Z' });

    const timeline = buildTimeline({ ...SOURCES, plans: [...SOURCES.plans, privatePlan] });

    expect(timeline).toEqual(buildTimeline());
  });

  it('locks a Premium widget after the subscription and its grace period end', () => {
    const own = buildOwnGrant({ expiresAt: CLOSED_AT.plus({ days: 1 }).toMillis() });

    const timeline = buildTimeline({ ...SOURCES, grants: { own, partner: null } });

    const { content } = getSnapshotAt(timeline, CLOSED_AT.plus({ days: 5 })).BoardWidget;
    expect(content).toMatchObject({ messageId: 'locked' });
  });

  it('starts an entry at 01:00 where daylight saving skips midnight', () => {
    const now = createDateTime('2027-09-04T12:00', 'America/Santiago');

    const startTimes = buildTimeline(SOURCES, now).map(({ startsAt }) => startsAt);

    expect(startTimes.slice(1, 3)).toEqual([
      Date.parse('2027-09-05T01:00-03:00'),
      Date.parse('2027-09-06T00:00-03:00'),
    ]);
  });

  it('contains no null, which UserDefaults rejects', () => {
    expect(JSON.stringify(buildTimeline())).not.toContain('null');
  });
});
