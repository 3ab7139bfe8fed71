import { buildPlanData, buildRecord, createDateTime } from '../../test/builders';
import { listUpcomingTargets } from './countdownTargets';
import { selectCelebratedTarget, shouldShowHearts } from './homeHighlights';

const now = createDateTime('2027-01-09T23:30');

function listTargets(planTime: string, startDate = '2024-05-02') {
  const plans = [buildRecord('plan', buildPlanData({ at: `${planTime}:00+01:00` }))];
  return listUpcomingTargets(
    { couple: { startDate, includesToday: false }, plans, language: 'en' },
    now,
  );
}

describe('shouldShowHearts', () => {
  it.each([
    ['yesterday', false, '2027-01-08T23:59'],
    ['today', true, '2027-01-09T08:00'],
    ['7 days away', true, '2027-01-16T23:59'],
    ['8 days away', false, '2027-01-17T00:00'],
  ])('for a plan that is %s returns %s', (_, expected, planTime) => {
    expect(shouldShowHearts(listTargets(planTime), now)).toBe(expected);
  });
});

describe('selectCelebratedTarget', () => {
  it('returns null when no target is today', () => {
    expect(selectCelebratedTarget(listTargets('2027-01-10T00:00'), now)).toBeNull();
  });

  it('celebrates a plan for its whole local day', () => {
    expect(selectCelebratedTarget(listTargets('2027-01-09T08:00'), now)?.kind).toBe('plan');
  });

  it.each([
    ['anniversary', '2025-01-09'],
    ['milestone', '2025-12-05'],
  ])('prefers the %s to a plan on the same day', (expectedKind, startDate) => {
    const targets = listTargets('2027-01-09T08:00', startDate);

    expect(selectCelebratedTarget(targets, now)?.kind).toBe(expectedKind);
  });
});
