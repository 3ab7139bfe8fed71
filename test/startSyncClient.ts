import { createSyncClient } from '../src/sync/syncClient';
import { createFakeServices } from './fakes/fakeServices';
import { openStore } from './openStore';

/** Starts a store and its sync client, without the rest of the runtime. */
export async function startSyncClient(services = createFakeServices()) {
  const { store } = await openStore(services);
  const sync = createSyncClient(services, store);
  const stopSync = await sync.startSync({ subscribe: services.clock.subscribeToChanges });
  return { store, sync, stopSync };
}
