import type { DateTime } from 'luxon';
import { getLocalDate } from '../domain/calendarDate';
import { isNoteExpired, NOTE_TTL_MS } from '../domain/expiry';
import { FREE_FLOWER_TYPE, type FlowerFields } from '../domain/flowers';
import type { KeptItem } from '../domain/keptItems';
import type { MoodFields } from '../domain/moods';
import type { RecordData } from '../domain/recordData';
import type { AppStore } from './appStore';
import { selectMood } from './moodSelectors';
import { assertPremium } from './premiumGate';
import { isOwnDevice } from './selectors';
import { RecordNotFoundError } from './storeErrors';

type NudgeContent = Pick<RecordData<'nudge'>, 'kind' | 'text'>;

function getNudgeTimes(nowMs: number) {
  return { sentAt: nowMs, expiresAt: nowMs + NOTE_TTL_MS };
}

function assertIsRecipient(store: AppStore, { id, data }: KeptItem): void {
  if (isOwnDevice(store, data.from)) {
    throw new Error(`This device is not the recipient of record ${id}`);
  }
}

/** Returns the new nudge's id. */
export async function createNudge(
  store: AppStore,
  content: NudgeContent,
  nowMs: number,
): Promise<string> {
  if (content.kind === 'heartRain') assertPremium(store, 'heartRain', nowMs);
  const from = store.getDeviceId();
  return store.createRecord('nudge', { ...content, ...getNudgeTimes(nowMs), from, kept: false });
}

/** Restarts the lifetime of a nudge that expired before it was uploaded. */
export function renewNudge(store: AppStore, id: string, nowMs: number): Promise<void> {
  return store.updateRecord('nudge', id, getNudgeTimes(nowMs));
}

/** Rejects with a `RecordNotFoundError` when the note has expired. */
export async function markNoteAsKept(store: AppStore, id: string, nowMs: number): Promise<void> {
  const note = store.records.getRecord('nudge', id);
  if (!note || isNoteExpired(note.data, nowMs)) {
    throw new RecordNotFoundError(`No unexpired nudge has id ${id}`);
  }
  assertIsRecipient(store, note);
  await store.updateRecord('nudge', id, { kept: true });
}

/** Only the keeper can remove an item. The tombstone removes it from both devices. */
export async function removeKeptItem(store: AppStore, item: KeptItem): Promise<void> {
  assertIsRecipient(store, item);
  await store.deleteRecord(item.id);
}

/** Returns the new flower's id. */
export async function createFlower(
  store: AppStore,
  fields: FlowerFields,
  nowMs: number,
): Promise<string> {
  if (fields.type !== FREE_FLOWER_TYPE) assertPremium(store, fields.type, nowMs);
  return store.createRecord('flower', { ...fields, from: store.getDeviceId(), sentAt: nowMs });
}

/** Creates or changes this user's one record for the local date of `now`. */
export async function saveDailyMood(
  store: AppStore,
  fields: Partial<MoodFields>,
  now: DateTime,
): Promise<void> {
  assertPremium(store, 'dailyMood', now.toMillis());
  await store.records.loadAllRows();
  const date = getLocalDate(now);
  const record = selectMood(store, 'own', date);
  if (record) return store.updateRecord('dailyMood', record.id, fields);
  const deviceId = store.getDeviceId();
  await store.createRecord('dailyMood', { mood: null, craving: null, ...fields, date, deviceId });
}
