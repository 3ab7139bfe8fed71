import { buildMomentData, buildRecord, DEVICE_ID } from '../../test/builders';
import { buildMediaData, buildNoteData, NOW_MS } from '../../test/partnerBuilders';
import { DAY_MS, MINUTE_MS } from './durations';
import { getMediaState, isMediaListed, isRemovable } from './expiry';

const OPENED = { openedAt: NOW_MS, expiresAt: NOW_MS + 20 * MINUTE_MS };
const MOOD = { date: '2027-01-09', deviceId: DEVICE_ID, mood: 'happy', craving: null };

describe('getMediaState', () => {
  it.each([
    { fields: {}, elapsedMs: 7 * DAY_MS - 1, expected: 'sent' },
    { fields: {}, elapsedMs: 7 * DAY_MS, expected: 'expired' },
    { fields: OPENED, elapsedMs: 20 * MINUTE_MS - 1, expected: 'opened' },
    { fields: OPENED, elapsedMs: 20 * MINUTE_MS, expected: 'expired' },
    { fields: { ...OPENED, blobKey: '' }, elapsedMs: 0, expected: 'expired' },
    { fields: { ...OPENED, kept: true }, elapsedMs: 30 * DAY_MS, expected: 'kept' },
  ])('is $expected after $elapsedMs ms', ({ fields, elapsedMs, expected }) => {
    expect(getMediaState(buildMediaData(fields), NOW_MS + elapsedMs)).toBe(expected);
  });
});

describe('isMediaListed', () => {
  it('ends two days after the expiry', () => {
    const media = buildMediaData(OPENED);

    expect(isMediaListed(media, OPENED.expiresAt + 2 * DAY_MS - 1)).toBe(true);
    expect(isMediaListed(media, OPENED.expiresAt + 2 * DAY_MS)).toBe(false);
  });
});

describe('isRemovable', () => {
  it.each([
    ['a note', buildRecord('nudge', buildNoteData()), NOW_MS + DAY_MS],
    ['a mood', buildRecord('dailyMood', MOOD), Date.parse('2027-01-11T00:00Z')],
    ['unopened media', buildRecord('ephemeral', buildMediaData()), NOW_MS + 9 * DAY_MS],
    ['opened media', buildRecord('ephemeral', buildMediaData(OPENED)), NOW_MS + 9 * DAY_MS],
  ])('becomes true for %s at its removal time', (_name, record, removalTimeMs) => {
    expect(isRemovable(record, removalTimeMs - 1)).toBe(false);
    expect(isRemovable(record, removalTimeMs)).toBe(true);
  });

  it.each([
    ['a kept note', buildRecord('nudge', buildNoteData({ kept: true }))],
    ['kept media', buildRecord('ephemeral', buildMediaData({ kept: true }))],
    ['a tombstone', buildRecord('nudge', null)],
    ['a moment', buildRecord('moment', buildMomentData())],
  ])('stays false for %s', (_name, record) => {
    expect(isRemovable(record, NOW_MS + 1000 * DAY_MS)).toBe(false);
  });
});
