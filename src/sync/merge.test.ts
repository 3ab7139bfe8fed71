import { buildMomentData, buildPlanData, buildRecord } from '../../test/builders';
import { buildNoteData, NOW_MS } from '../../test/partnerBuilders';
import { mergeRecord } from './merge';

const LESSER_DEVICE_ID = '00000000-0000-4000-8000-000000000001';
const GREATER_DEVICE_ID = 'ffffffff-0000-4000-8000-000000000001';

const local = buildRecord('moment', buildMomentData(), { updatedAt: 100 });

it('stores an unknown record without queueing it', () => {
  expect(mergeRecord(undefined, local, NOW_MS)).toEqual({ record: local, isPending: false });
});

it.each([
  ['a greater updatedAt', { updatedAt: 101, deviceId: LESSER_DEVICE_ID }],
  ['an equal updatedAt and a greater deviceId', { deviceId: GREATER_DEVICE_ID }],
])('stores and queues a version with %s', (_name, fields) => {
  const remote = { ...local, ...fields };

  expect(mergeRecord(local, remote, NOW_MS)).toEqual({ record: remote, isPending: true });
});

it.each([
  ['a lesser updatedAt', { updatedAt: 99, deviceId: GREATER_DEVICE_ID }],
  ['an equal updatedAt and a lesser deviceId', { deviceId: LESSER_DEVICE_ID }],
  ['an equal updatedAt and deviceId', {}],
])('ignores a version with %s', (_name, fields) => {
  expect(mergeRecord(local, { ...local, ...fields }, NOW_MS)).toBeNull();
});

it('keeps a tombstone against an older edit', () => {
  expect(mergeRecord({ ...local, data: null, updatedAt: 101 }, local, NOW_MS)).toBeNull();
});

it("does not queue a newer version of the partner's profile", () => {
  const profile = buildRecord('profile', { name: 'Ren' }, { updatedAt: 100 });

  expect(mergeRecord(profile, { ...profile, updatedAt: 101 }, NOW_MS)?.isPending).toBe(false);
});

it('ignores a note that has already expired', () => {
  const note = buildRecord('nudge', buildNoteData());

  expect(mergeRecord(undefined, note, note.data.expiresAt)).toBeNull();
});

it('ignores a private plan', () => {
  const plan = buildRecord('plan', buildPlanData({ shared: false }));

  expect(mergeRecord(undefined, plan, NOW_MS)).toBeNull();
});
