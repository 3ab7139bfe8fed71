import { buildPlanData, buildRecord, createDateTime } from '../../test/builders';
import { groupPlans } from './planGroups';

const now = createDateTime('2027-01-09T12:00');

function buildPlan(localTime: string, kind = 'plan') {
  return buildRecord('plan', buildPlanData({ at: `${localTime}:00+01:00`, kind }));
}

it('features the next reunion, even after a sooner plan', () => {
  const plan = buildPlan('2027-01-10T18:00');
  const reunion = buildPlan('2027-02-01T18:00', 'reunion');

  expect(groupPlans([plan, reunion], now)).toMatchObject({ featured: reunion, upcoming: [plan] });
});

it('features the next plan when there is no reunion', () => {
  const plans = [buildPlan('2027-02-01T18:00'), buildPlan('2027-01-10T18:00')];

  expect(groupPlans(plans, now).featured).toBe(plans[1]);
});

it('does not treat a plan of earlier today as past', () => {
  expect(groupPlans([buildPlan('2027-01-09T00:00')], now).past).toEqual([]);
});

it('lists past plans latest first', () => {
  const plans = [buildPlan('2026-12-01T18:00'), buildPlan('2027-01-08T23:59')];

  expect(groupPlans(plans, now).past).toEqual([plans[1], plans[0]]);
});
