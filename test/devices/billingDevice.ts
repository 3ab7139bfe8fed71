import { createStore } from 'zustand/vanilla';
import { createFakeBilling, type FakeBillingSettings } from '../../dev/fakes/fakeBilling';
import { createFakeServer } from '../fakes/fakeBackend';
import { createFakeServices } from '../fakes/fakeServices';
import { startDevice } from './pairedRuntimes';

/** Starts a device that has the fake store and the clock of `server`. */
export async function startBillingDevice(
  server = createFakeServer(),
  fields: Partial<FakeBillingSettings> = {},
) {
  const { clock } = server;
  const billingSettings = createStore<FakeBillingSettings>(() => ({
    billingScenario: 'available',
    storeAccountId: null,
    ...fields,
  }));
  const billing = createFakeBilling(createFakeServices({ clock }), billingSettings);
  const device = await startDevice(server, { services: { billing, clock } });
  return Object.assign(device, { billingSettings });
}
