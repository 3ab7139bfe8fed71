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

export function buildNoteData(fields: Partial<RecordData<'nudge'>> = {}): RecordData<'nudge'> {
  const sentAt = fields.sentAt ?? NOW_MS;
  const state = { sentAt, expiresAt: sentAt + NOTE_TTL_MS, kept: false };
  return { from: DEVICE_ID, kind: 'note', text: 'Five more sleeps', ...state, ...fields };
}

/** By default it is an unopened snap. */
export function buildMediaData(
  fields: Partial<RecordData<'ephemeral'>> = {},
): RecordData<'ephemeral'> {
  const blob = { mimeType: 'image/jpeg', blobRef: 'blob', blobKey: 'a2V5', durationSec: 0 };
  const state = { sentAt: NOW_MS, openedAt: null, expiresAt: null, kept: false };
  return { from: DEVICE_ID, kind: 'photo', ...blob, ...state, ...fields };
}

/** Without `text` it is a tap. */
export function buildNudge(fields: Partial<RecordData<'nudge'>> = {}): Nudge {
  return buildRecord('nudge', buildNoteData({ text: '', ...fields }), createIdField());
}

export function buildFlower(fields: Partial<RecordData<'flower'>> = {}): Flower {
  const data = { from: DEVICE_ID, note: '', sentAt: NOW_MS };
  return buildRecord('flower', { type: 'rose', ...data, ...fields }, createIdField());
}

export function buildEphemeral(fields: Partial<RecordData<'ephemeral'>> = {}): Ephemeral {
  return buildRecord('ephemeral', buildMediaData(fields), createIdField());
}
