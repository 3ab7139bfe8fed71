import { createAppStore } from '../src/store/appStore';
import { createFakeServices } from './fakes/fakeServices';

/** Returns a fully loaded store. Opening one again on the same `services` simulates a restart. */
export async function openStore(services = createFakeServices()) {
  const store = createAppStore(services);
  await store.openStore();
  await store.records.loadAllRows();
  return { store, services };
}
