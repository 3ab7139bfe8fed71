import { buildMomentData, buildPlanData, buildRecord } from '../../test/builders';
import { openStore } from '../../test/openStore';
import { DAY_MS } from '../domain/durations';
import { FINAL_UPDATED_AT } from '../domain/records';
import { RecordNotFoundError, RecordTooLargeError, StorageWriteError } from './storeErrors';

async function openStoreWith(record) {
  const { store, services } = await openStore();
  await store.records.applyChanges(() => ({ rows: [{ record, isPending: false }] }));
  return { store, services, id: record.id };
}

it('keeps a created record across a restart', async () => {
  const { store, services } = await openStore();

  const id = await store.createRecord('moment', buildMomentData());

  const restarted = await openStore(services);
  expect(restarted.store.records.getRecord('moment', id).data).toEqual(buildMomentData());
});

it('stores an edit and its queue entry in one write', async () => {
  const { store, services, id } = await openStoreWith(buildRecord('moment', buildMomentData()));
  services.storage.writeCount = 0;

  await store.updateRecord('moment', id, { title: 'Second trip' });

  expect(services.storage.writeCount).toBe(1);
  expect(store.records.getRow(id).isPending).toBe(true);
});

it('stamps an edit above the previous version when the clock is behind', async () => {
  const record = buildRecord('moment', buildMomentData());
  const { store, services, id } = await openStoreWith(record);
  services.clock.advanceTime(-DAY_MS);

  await store.updateRecord('moment', id, { title: 'Second trip' });

  expect(store.records.getRow(id).record.updatedAt).toBe(record.updatedAt + 1);
});

it('applies concurrent edits of different fields in order', async () => {
  const { store, id } = await openStoreWith(buildRecord('moment', buildMomentData()));

  await Promise.all([
    store.updateRecord('moment', id, { title: 'Second trip' }),
    store.updateRecord('moment', id, { emoji: '🚆' }),
  ]);

  expect(store.records.getRecord('moment', id).data).toMatchObject({
    title: 'Second trip',
    emoji: '🚆',
  });
});

it('preserves a field from a newer app through an edit', async () => {
  const { store, id } = await openStoreWith(
    buildRecord('moment', buildMomentData({ place: 'Kyoto' })),
  );

  await store.updateRecord('moment', id, { title: 'Second trip' });

  expect(store.records.getRecord('moment', id).data.place).toBe('Kyoto');
});

it('leaves memory unchanged when storage rejects the write', async () => {
  const { store, services } = await openStore();
  services.storage.isFull = true;

  await expect(store.createRecord('moment', buildMomentData())).rejects.toThrow(StorageWriteError);

  expect(store.records.listRecords('moment')).toEqual([]);
});

it('accepts the next write after a failed one', async () => {
  const { store, services } = await openStore();
  services.storage.isFull = true;
  await Promise.allSettled([store.createRecord('moment', buildMomentData())]);
  services.storage.isFull = false;

  await store.createRecord('moment', buildMomentData());

  expect(store.records.listRecords('moment')).toHaveLength(1);
});

it('refuses a record that is too large to upload', async () => {
  const { store, id } = await openStoreWith(
    buildRecord('moment', buildMomentData({ place: 'x'.repeat(11_590) })),
  );

  const update = store.updateRecord('moment', id, { title: 'x'.repeat(60) });

  await expect(update).rejects.toThrow(RecordTooLargeError);
});

it('replaces a deleted record with a pending tombstone', async () => {
  const { store, id } = await openStoreWith(buildRecord('moment', buildMomentData()));

  await store.deleteRecord(id);

  expect(store.records.getRow(id)).toMatchObject({ record: { data: null }, isPending: true });
});

it('does not queue a private plan', async () => {
  const { store } = await openStore();

  await store.createRecord('plan', buildPlanData({ shared: false }));

  expect(store.records.listPendingRows()).toEqual([]);
});

it('leaves no tombstone for a private plan', async () => {
  const { store, id } = await openStoreWith(buildRecord('plan', buildPlanData({ shared: false })));

  await store.deleteRecord(id);

  expect(store.records.listRows()).toEqual([]);
});

it('refuses to replace a final tombstone', async () => {
  const { store, id } = await openStoreWith(
    buildRecord('plan', null, { updatedAt: FINAL_UPDATED_AT }),
  );

  await expect(store.saveRecord('plan', id, buildPlanData())).rejects.toThrow(RecordNotFoundError);
});
