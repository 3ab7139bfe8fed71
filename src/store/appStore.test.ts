import { buildMomentData, buildPlanData, createRecordId } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/fakeServices';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { openStore } from '../../test/openStore';
import { createAppStore } from './appStore';
import { completeOnboarding } from './coupleActions';
import { UnsupportedFormatError } from './storeErrors';

const couple = { startDate: '2024-05-02', includesToday: false };
const names = { ownName: 'Mia', partnerName: 'Ren' };
const CORRUPT_ROW_KEY = `record:${createRecordId(9)}`;

it('keeps its deviceId across a restart', async () => {
  const { store, services } = await openStore();

  const restarted = await openStore(services);

  expect(restarted.store.getDeviceId()).toBe(store.getDeviceId());
});

it('reads only the couple and the profile for the first frame', async () => {
  const { store, services } = await openStore();
  await completeOnboarding(store, couple, names, 'Europe/Berlin');
  await store.createRecord('moment', buildMomentData());

  const restartedStore = createAppStore(services);
  await restartedStore.openStore();

  expect(restartedStore.records.listRows().map(({ record }) => record.type)).toEqual([
    'couple',
    'profile',
  ]);
});

it.each(['{"record":', '{"record":{"id":7}}', 'null'])(
  'loads the other rows beside the corrupt row %s',
  async (json) => {
    const { store, services } = await openStore();
    await store.createRecord('moment', buildMomentData());
    services.storage.items.set(CORRUPT_ROW_KEY, json);

    const restarted = await openStore(services);

    expect(restarted.store.records.listRecords('moment')).toHaveLength(1);
  },
);

it('leaves a corrupt row in storage', async () => {
  const storage = createFakeStorage({ [CORRUPT_ROW_KEY]: '{"record":' });

  await openStore(createFakeServices({ storage }));

  expect(storage.items.get(CORRUPT_ROW_KEY)).toBe('{"record":');
});

it('removes a corrupt row when all rows are removed', async () => {
  const storage = createFakeStorage({ [CORRUPT_ROW_KEY]: '{"record":' });
  const { store } = await openStore(createFakeServices({ storage }));

  await store.records.removeAllRows();

  expect(storage.items.has(CORRUPT_ROW_KEY)).toBe(false);
});

it('keeps the valid settings beside an invalid one', async () => {
  const storage = createFakeStorage({ settings: '{"counterUnit":"aeons","themeId":3}' });

  const { store } = await openStore(createFakeServices({ storage }));

  expect(store.settings.getState()).toMatchObject({ counterUnit: 'days', themeId: 3 });
});

it('refuses data of a newer format without writing to it', async () => {
  const storage = createFakeStorage({ formatVersion: '2' });

  await expect(openStore(createFakeServices({ storage }))).rejects.toThrow(UnsupportedFormatError);

  expect(storage.writeCount).toBe(0);
});

it('opens on a retry after storage failed', async () => {
  const services = createFakeServices();
  const store = createAppStore(services);
  services.storage.isFull = true;
  await Promise.allSettled([store.openStore()]);
  services.storage.isFull = false;

  await expect(store.openStore()).resolves.toBeUndefined();
});

it('returns the same list of one type after a record of another type changes', async () => {
  const { store } = await openStore();
  await store.createRecord('moment', buildMomentData());
  const moments = store.records.listRecords('moment');

  await store.createRecord('plan', buildPlanData());

  expect(store.records.listRecords('moment')).toBe(moments);
});
