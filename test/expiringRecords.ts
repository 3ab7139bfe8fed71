import { NOTE_TTL_MS } from '../src/domain/expiry';
import { DEVICE_ID } from './builders';
import { DEFAULT_NOW } from './fakes/fakeClock';

export const SENT_AT = Date.parse(DEFAULT_NOW);

export function buildNoteData(fields = {}) {
  return {
    from: DEVICE_ID,
    kind: 'note' as const,
    text: 'Five more sleeps',
    sentAt: SENT_AT,
    expiresAt: SENT_AT + NOTE_TTL_MS,
    kept: false,
    ...fields,
  };
}

export function buildMediaData(fields = {}) {
  return {
    from: DEVICE_ID,
    kind: 'photo' as const,
    mimeType: 'image/jpeg',
    blobRef: 'blob-ref',
    blobKey: 'blob-key',
    durationSec: 0,
    sentAt: SENT_AT,
    openedAt: null,
    expiresAt: null,
    kept: false,
    ...fields,
  };
}
