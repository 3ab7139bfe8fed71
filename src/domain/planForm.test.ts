import { buildPlanData } from '../../test/builders';
import { buildFormValues, buildPlanFields } from './planForm';

const data = buildPlanData({ at: '2027-01-14T16:30:00Z', tz: 'Asia/Tokyo' });
const values = buildFormValues(data, 'Europe/Berlin');

it("shows the wall clock of the plan's zone", () => {
  expect(values).toMatchObject({ date: '2027-01-15', time: { hour: 1, minute: 30 } });
});

it("falls back to the device's zone when the plan's is unsupported", () => {
  const fallbackValues = buildFormValues({ ...data, tz: 'Mars/Olympus' }, 'Europe/Berlin');

  expect(fallbackValues).toMatchObject({ tz: 'Europe/Berlin', time: { hour: 17, minute: 30 } });
});

it('stores the instant and its zone', () => {
  expect(buildPlanFields(values)).toMatchObject({
    at: '2027-01-15T01:30:00+09:00',
    tz: 'Asia/Tokyo',
  });
});
