import { createDateTime } from '../../test/builders';
import { buildNudge } from '../../test/partnerBuilders';
import { getHeartLevel } from './dailyHeart';

describe('getHeartLevel', () => {
  it.each([
    [0, 0],
    [3, 3],
    [30, 5],
  ])('maps %i nudges to level %i', (nudgeCount, expectedLevel) => {
    const nudges = Array.from({ length: nudgeCount }, () => buildNudge());

    expect(getHeartLevel(nudges, createDateTime())).toBe(expectedLevel);
  });

  it.each([
    ['2027-01-08T23:59:59.999+01:00', 0],
    ['2027-01-09T00:00:00.000+01:00', 1],
    ['2027-01-09T23:59:59.999+01:00', 1],
    ['2027-01-10T00:00:00.000+01:00', 0],
  ])('counts a nudge of %s as %i on 9 January in Berlin', (sentTime, expectedLevel) => {
    const nudge = buildNudge({ sentAt: Date.parse(sentTime) });

    expect(getHeartLevel([nudge], createDateTime())).toBe(expectedLevel);
  });

  it('resets at midnight in the zone of the device', () => {
    const tokyoMidnight = createDateTime('2027-01-10T00:00', 'Asia/Tokyo');

    expect(getHeartLevel([buildNudge()], tokyoMidnight)).toBe(0);
    expect(getHeartLevel([buildNudge()], tokyoMidnight.setZone('Europe/Berlin'))).toBe(1);
  });
});
