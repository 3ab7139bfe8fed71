import { buildMomentData, buildRecord } from '../../test/builders';
import { buildTimeline } from './storyTimeline';

function buildMoment(id: string, date: string) {
  return buildRecord('moment', buildMomentData({ date }), { id });
}

it('sorts moments by date, under one heading for each year', () => {
  const moments = [
    buildMoment('a', '2026-01-01'),
    buildMoment('b', '2024-12-31'),
    buildMoment('c', '2024-05-02'),
  ];

  const itemIds = buildTimeline(moments).map((item) => item.id);

  expect(itemIds).toEqual(['2024', 'c', 'b', '2026', 'a']);
});

it('orders moments of the same date independently of the input order', () => {
  const first = buildMoment('a', '2024-05-02');
  const second = buildMoment('b', '2024-05-02');

  expect(buildTimeline([second, first])).toEqual(buildTimeline([first, second]));
});
