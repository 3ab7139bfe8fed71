import { DateTime } from 'luxon';
import { DEFAULT_NOW } from './fakes/fakeClock';

export const DEVICE_ID = 'a1c9e7d2-0b34-4f68-9a5c-2e8d7b6f4c01';

export function createDateTime(iso = DEFAULT_NOW, zone = 'Europe/Berlin') {
  return DateTime.fromISO(iso, { zone });
}

/** Returns a distinct, valid record id for each `index`. */
export function createRecordId(index: number) {
  return `10000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildMomentData(fields = {}) {
  return { title: 'First trip', date: '2024-08-10', emoji: '🚲', createdBy: DEVICE_ID, ...fields };
}

export function buildPlanData(fields = {}) {
  return {
    kind: 'plan' as const,
    title: 'Concert night',
    at: '2027-03-06T19:00:00.000Z',
    tz: 'Europe/Berlin',
    emoji: '🎻',
    shared: true,
    ownerDeviceId: DEVICE_ID,
    createdAt: Date.parse(DEFAULT_NOW),
    ...fields,
  };
}

export function buildRecord<Type extends string, Data>(type: Type, data: Data, fields = {}) {
  return {
    id: createRecordId(1),
    type,
    deviceId: DEVICE_ID,
    updatedAt: Date.parse(DEFAULT_NOW),
    data,
    ...fields,
  };
}
