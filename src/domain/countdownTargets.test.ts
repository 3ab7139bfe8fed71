import { buildPlanData, buildRecord, createDateTime, createRecordId } from '../../test/builders';
import { createPlanTarget, listUpcomingPlans, listUpcomingTargets } from './countdownTargets';

const now = createDateTime('2027-01-09T12:00');

function buildPlan(at, index = 1) {
  return buildRecord('plan', buildPlanData({ at }), { id: createRecordId(index) });
}

it('lists anniversaries, milestones and plans in date order', () => {
  const couple = { startDate: '2024-05-02', includesToday: false };
  const plan = buildPlan('2027-03-06T19:00:00Z');

  const targets = listUpcomingTargets({ couple, plans: [plan], language: 'en' }, now);

  expect(targets.map(({ id }) => id)).toEqual([
    'day-1000',
    plan.id,
    'anniversary-3',
    'anniversary-4',
    'day-1500',
  ]);
});

it('keeps a plan upcoming for its whole local day', () => {
  expect(listUpcomingPlans([buildPlan('2027-01-09T00:30:00+01:00')], now)).toHaveLength(1);
});

it('excludes a plan of the previous local day', () => {
  expect(listUpcomingPlans([buildPlan('2027-01-08T23:30:00+01:00')], now)).toEqual([]);
});

it('orders plans by instant, whatever their offsets', () => {
  const later = buildPlan('2027-02-01T12:00:00+01:00', 1);
  const earlier = buildPlan('2027-02-01T18:00:00+09:00', 2);

  expect(listUpcomingPlans([later, earlier], now)).toEqual([earlier, later]);
});

it("dates a plan in the device's zone", () => {
  expect(createPlanTarget(buildPlan('2027-01-15T02:00:00+09:00'), now).date).toBe('2027-01-14');
});

it("dates a plan again after the device's zone changes", () => {
  const plan = buildPlan('2027-01-15T02:00:00+09:00');
  createPlanTarget(plan, now);

  const { date } = createPlanTarget(plan, now.setZone('Asia/Tokyo'));

  expect(date).toBe('2027-01-15');
});
