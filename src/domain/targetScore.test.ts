import { createDateTime } from '../../test/builders';
import fixtures from '../../test/fixtures/dates.json';
import { selectHighestScoredTarget } from './targetScore';

describe('selectHighestScoredTarget', () => {
  it.each(fixtures.targetScore)('$name', ({ targets, now, zone, expected }) => {
    const target = selectHighestScoredTarget(targets, createDateTime(now, zone));

    expect(target?.id ?? null).toBe(expected);
  });

  it('treats the first anniversary as round', () => {
    const targets = [
      { id: 'a', kind: 'plan', date: '2027-01-12' },
      { id: 'b', kind: 'anniversary', date: '2027-01-18', yearCount: 1 },
    ] as const;

    expect(selectHighestScoredTarget(targets, createDateTime())?.id).toBe('b');
  });

  it('selects the smaller id when score and date are equal', () => {
    const targets = [
      { id: 'b', kind: 'plan', date: '2027-01-12' },
      { id: 'a', kind: 'plan', date: '2027-01-12' },
    ] as const;

    expect(selectHighestScoredTarget(targets, createDateTime())?.id).toBe('a');
  });
});
