import { buildMomentData, buildRecord, createDateTime, createRecordId } from '../../test/builders';
import { selectFeaturedMoment } from './featuredMoment';

function buildMoments(...dates: string[]) {
  return dates.map((date, index) =>
    buildRecord('moment', buildMomentData({ date }), { id: createRecordId(index) }),
  );
}

const now = createDateTime('2027-01-09T12:00');

it('returns null without moments', () => {
  expect(selectFeaturedMoment([], now)).toBeNull();
});

it('selects the latest moment when none has its anniversary', () => {
  const moments = buildMoments('2025-03-01', '2026-07-14', '2024-08-10');

  expect(selectFeaturedMoment(moments, now)).toEqual({ moment: moments[1], yearsAgo: null });
});

it('prefers a moment whose anniversary is today', () => {
  const moments = buildMoments('2025-01-09', '2026-07-14');

  expect(selectFeaturedMoment(moments, now)).toEqual({ moment: moments[0], yearsAgo: 2 });
});

it('does not treat a moment of today as an anniversary', () => {
  expect(selectFeaturedMoment(buildMoments('2027-01-09'), now)?.yearsAgo).toBeNull();
});

it.each([
  ['2027-02-28', 3],
  ['2028-02-28', null],
  ['2028-02-29', 4],
])('on %s gives a moment of 29 February 2024 a yearsAgo of %s', (today, expected) => {
  const featured = selectFeaturedMoment(buildMoments('2024-02-29'), createDateTime(today));

  expect(featured?.yearsAgo).toBe(expected);
});

it('selects the same one of two moments of a date in either order', () => {
  const moments = buildMoments('2026-07-14', '2026-07-14');

  expect(selectFeaturedMoment([...moments].reverse(), now)).toEqual(
    selectFeaturedMoment(moments, now),
  );
});
