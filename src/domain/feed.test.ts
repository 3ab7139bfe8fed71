import { createRecordId } from '../../test/builders';
import { buildEphemeral, buildFlower, buildNudge, NOW_MS } from '../../test/partnerBuilders';
import { DAY_MS } from './durations';
import { buildFeed, type FeedSources } from './feed';

const YESTERDAY_MS = NOW_MS - DAY_MS;

function listItems(sources: Partial<FeedSources>) {
  const emptySources = { nudges: [], flowers: [], media: [], isUnsent: () => false };
  return buildFeed({ ...emptySources, ...sources }, NOW_MS);
}

describe('buildFeed', () => {
  it('lists notes, flowers and media together, newest first', () => {
    const note = buildNudge({ text: 'Hello', sentAt: NOW_MS - 2 });
    const flower = buildFlower({ sentAt: NOW_MS - 3 });
    const snap = buildEphemeral({ sentAt: NOW_MS - 1 });

    const items = listItems({ nudges: [note], flowers: [flower], media: [snap] });

    expect(items.map(({ record }) => record)).toEqual([snap, note, flower]);
  });

  it.each([
    ['note', { nudges: [buildNudge({ text: 'Hello', sentAt: YESTERDAY_MS })] }],
    ['kept note', { nudges: [buildNudge({ text: 'Hello', sentAt: YESTERDAY_MS, kept: true })] }],
    ['flower', { flowers: [buildFlower({ sentAt: YESTERDAY_MS })] }],
    ['kept snap', { media: [buildEphemeral({ openedAt: YESTERDAY_MS, kept: true })] }],
  ])('omits a %s after 24 hours', (_description, sources) => {
    expect(listItems(sources)).toEqual([]);
  });

  it('lists a snap that expired yesterday', () => {
    const snap = buildEphemeral({ sentAt: YESTERDAY_MS - 1, expiresAt: YESTERDAY_MS });

    expect(listItems({ media: [snap] })).toHaveLength(1);
  });

  it('lists an unsent note after its expiry', () => {
    const note = buildNudge({ text: 'Hello', sentAt: YESTERDAY_MS });

    const items = listItems({ nudges: [note], isUnsent: () => true });

    expect(items).toMatchObject([{ record: note, isUnsent: true }]);
  });
});

describe('runs of taps', () => {
  const olderTap = buildNudge({ sentAt: NOW_MS - 3 });
  const newerTap = buildNudge({ sentAt: NOW_MS - 1 });

  it('groups consecutive taps of one sender under the key of the oldest', () => {
    const items = listItems({ nudges: [newerTap, olderTap] });

    expect(items).toMatchObject([{ key: olderTap.id, recordIds: [olderTap.id, newerTap.id] }]);
  });

  it.each([
    ['a note', { text: 'Hello' }],
    ['heart rain', { kind: 'heartRain' as const }],
    ['a tap of the other partner', { from: createRecordId(0) }],
  ])('ends a run at %s', (_description, fields) => {
    const separator = buildNudge({ sentAt: NOW_MS - 2, ...fields });

    expect(listItems({ nudges: [olderTap, separator, newerTap] })).toHaveLength(3);
  });

  it('separates unsent taps from sent ones', () => {
    const items = listItems({ nudges: [olderTap, newerTap], isUnsent: (tap) => tap === olderTap });

    expect(items.map(({ isUnsent }) => isUnsent)).toEqual([false, true]);
  });
});
