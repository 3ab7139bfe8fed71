import { createStore } from 'zustand/vanilla';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { createFakeBilling, type FakeBillingSettings } from './fakeBilling';

const settings = createStore<FakeBillingSettings>(() => ({
  billingScenario: 'available',
  storeAccountId: null,
}));

it('keeps a purchase across a restart', async () => {
  const services = createFakeServices();
  await createFakeBilling(services, settings).purchasePlan('lifetime');

  const status = await createFakeBilling(services, settings).getStatus();

  expect(status).toMatchObject({ premium: true, plan: 'lifetime', trialEnds: null });
});

it('offers the trial only once', async () => {
  const billing = createFakeBilling(createFakeServices(), settings);

  await billing.purchasePlan('monthly');

  expect((await billing.listOfferings())[0]).toMatchObject({ plan: 'monthly', trialDayCount: 0 });
});
