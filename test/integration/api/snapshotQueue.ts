import { EventEmitter, on } from 'node:events';
import type { SnapshotObserver } from '../../../src/services/SyncTransport';

/** An observer whose snapshots a test awaits in order. `readNext` rejects after `onError`. */
export function createSnapshotQueue<Snapshot>() {
  const emitter = new EventEmitter();
  const iterator = on(emitter, 'snapshot');
  const observer: SnapshotObserver<Snapshot> = {
    onSnapshot: (snapshot) => emitter.emit('snapshot', snapshot),
    onError: (error) => emitter.emit('error', error),
  };
  return { ...observer, readNext: async (): Promise<Snapshot> => (await iterator.next()).value[0] };
}
