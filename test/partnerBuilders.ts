import { NOTE_TTL_MS } from '../src/domain/expiry';
import type { RecordData } from '../src/domain/recordData';
import type { Ephemeral, Flower, Nudge } from '../src/domain/records';
import { buildRecord, createRecordId, DEVICE_ID } from './builders';
import { DEFAULT_NOW } from './fakes/fakeClock';

export const NOW_MS = Date.parse(DEFAULT_NOW);

let recordCount = 0;

function createIdField() {
  recordCount += 1;
  return { id: createRecordId(recordCount) };
}

/** Without `text` it is a tap. */
export function buildNudge(fields: Partial<RecordData<'nudge'>> = {}): Nudge {
  const sentAt = fields.sentAt ?? NOW_MS;
  const data = { from: DEVICE_ID, text: '', sentAt, expiresAt: sentAt + NOTE_TTL_MS, kept: false };
  return buildRecord('nudge', { kind: 'note', ...data, ...fields }, createIdField());
}

export function buildFlower(fields: Partial<RecordData<'flower'>> = {}): Flower {
  const data = { from: DEVICE_ID, note: '', sentAt: NOW_MS };
  return buildRecord('flower', { type: 'rose', ...data, ...fields }, createIdField());
}

/** By default it is an unopened snap. */
export function buildEphemeral(fields: Partial<RecordData<'ephemeral'>> = {}): Ephemeral {
  const blob = { mimeType: 'image/jpeg', blobRef: 'blob', blobKey: 'a2V5', durationSec: 0 };
  const state = { from: DEVICE_ID, sentAt: NOW_MS, openedAt: null, expiresAt: null, kept: false };
  return buildRecord('ephemeral', { kind: 'photo', ...blob, ...state, ...fields }, createIdField());
}
