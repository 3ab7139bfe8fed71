import { createSerialQueue } from '../../async/serialQueue';
import type { FlowerFields } from '../../domain/flowers';
import type { MoodFields } from '../../domain/moods';
import {
  createFlower,
  createNudge,
  markNoteAsKept,
  renewNudge,
  saveDailyMood,
} from '../../store/partnerActions';
import type { SyncClient } from '../../sync/syncClient';
import type { RuntimeCore } from '../runtimeCore';

/** Each command resolves once its record and its event are queued. None waits for the network. */
export interface PartnerCommands {
  /** An empty `text` sends a tap. */
  sendNudge: (text: string) => Promise<void>;
  sendHeartRain: () => Promise<void>;
  sendFlower: (fields: FlowerFields) => Promise<void>;
  saveMood: (fields: Partial<MoodFields>) => Promise<void>;
  keepNote: (id: string) => Promise<void>;
  /** Sends nudges again that expired before they were uploaded. */
  resendNudges: (ids: readonly string[]) => Promise<void>;
  /** Removes such nudges. */
  discardNudges: (ids: readonly string[]) => Promise<void>;
}

export function createPartnerCommands(
  { services, store, time }: RuntimeCore,
  sync: SyncClient,
): PartnerCommands {
  // Commands run one at a time, so records and events are queued in the order of the taps.
  const runSerially = createSerialQueue();

  /** `saveRecord` returns the id of the record that the event refers to. */
  function saveAndNotify(
    kind: 'nudge' | 'flower' | 'kept',
    saveRecord: (nowMs: number) => Promise<string>,
  ): Promise<void> {
    return runSerially(async () => {
      const recordId = await saveRecord(services.clock.getNowMs());
      await sync.enqueueCall({ name: 'sendEvent', event: { kind, recordId } });
    });
  }

  function resendNudge(id: string): Promise<void> {
    return saveAndNotify('nudge', (nowMs) => renewNudge(store, id, nowMs).then(() => id));
  }

  return {
    sendNudge: (text) =>
      saveAndNotify('nudge', (nowMs) => createNudge(store, { kind: 'note', text }, nowMs)),
    sendHeartRain: () =>
      saveAndNotify('nudge', (nowMs) => createNudge(store, { kind: 'heartRain', text: '' }, nowMs)),
    sendFlower: (fields) => saveAndNotify('flower', (nowMs) => createFlower(store, fields, nowMs)),
    saveMood: (fields) => runSerially(() => saveDailyMood(store, fields, time.getState().now)),
    keepNote: (id) =>
      saveAndNotify('kept', (nowMs) => markNoteAsKept(store, id, nowMs).then(() => id)),
    async resendNudges(ids) {
      await Promise.all(ids.map(resendNudge));
    },
    discardNudges: sync.discardUnsentNotes,
  };
}
