import { z } from 'zod';
import { pairIdSchema, recordIdSchema } from '../../../contract/envelope';
import { outgoingEventSchema } from '../../../contract/events';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { createPersistedValue } from '../../store/persistedValue';

const callSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('sendEvent'), event: outgoingEventSchema }),
  z.object({ name: z.enum(['startBlobExpiry', 'deleteBlob']), blobRef: z.string() }),
  z.object({ name: z.literal('deleteRecord'), recordId: recordIdSchema }),
  z.object({ name: z.literal('deletePair') }),
]);

const queuedCallSchema = z.object({ pairId: pairIdSchema, call: callSchema });

/** A server call that can wait. Each is idempotent, because a crash may repeat it. */
export type Call = z.infer<typeof callSchema>;
export type QueuedCall = z.infer<typeof queuedCallSchema>;

/** The persisted calls, oldest first. */
export interface CallQueue {
  loadCalls: () => Promise<void>;
  listCalls: () => readonly QueuedCall[];
  appendCalls: (pairId: string, calls: readonly Call[]) => Promise<void>;
  removeCalls: (predicate: (queuedCall: QueuedCall) => boolean) => Promise<void>;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function isPairDeletion({ call }: QueuedCall): boolean {
  return call.name === 'deletePair';
}

export function createCallQueue(services: Pick<Services, 'storage' | 'logger'>): CallQueue {
  const queue = createPersistedValue<QueuedCall[]>(services, {
    key: 'calls',
    schema: z.array(queuedCallSchema),
    defaultValue: [],
  });

  return {
    loadCalls: queue.loadValue,
    listCalls: queue.getState,
    subscribe: queue.subscribe,
    appendCalls: (pairId, calls) =>
      queue.updateValue((entries) => [...entries, ...calls.map((call) => ({ pairId, call }))]),
    removeCalls: (predicate) =>
      queue.updateValue((entries) =>
        entries.some(predicate) ? entries.filter((entry) => !predicate(entry)) : entries,
      ),
  };
}
