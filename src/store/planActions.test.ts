import { buildPlanData, DEVICE_ID } from '../../test/builders';
import { openStore } from '../../test/openStore';
import { FINAL_UPDATED_AT } from '../domain/records';
import { createPlan, updatePlan } from './planActions';
import { RecordNotFoundError, StorageWriteError } from './storeErrors';

async function openStoreWithPlan(shared: boolean) {
  const { store, services } = await openStore();
  return { store, services, id: await createPlan(store, buildPlanData({ shared }), 0) };
}

it('never queues a private plan that is created, edited and deleted', async () => {
  const { store, id } = await openStoreWithPlan(false);
  await updatePlan(store, id, { title: 'Surprise' });
  const pendingCount = store.records.countPendingRows();

  await store.deleteRecord(id);

  expect([pendingCount, store.records.countPendingRows()]).toEqual([0, 0]);
});

it('keeps the id when shared does not change', async () => {
  const { store, id } = await openStoreWithPlan(true);

  expect(await updatePlan(store, id, { title: 'Opera', shared: true })).toBe(id);
});

it('saves with one storage write among 500 plans', async () => {
  const { store, services, id } = await openStoreWithPlan(true);
  await Promise.all(Array.from({ length: 499 }, () => createPlan(store, buildPlanData(), 0)));
  const writeItems = jest.spyOn(services.storage, 'writeItems');

  await updatePlan(store, id, { title: 'Opera' });

  expect(writeItems.mock.calls.map(([entries]) => entries.length)).toEqual([1]);
});

it('does not restore a deleted plan', async () => {
  const { store, id } = await openStoreWithPlan(true);
  await store.deleteRecord(id);

  await expect(updatePlan(store, id, { title: 'Opera' })).rejects.toThrow(RecordNotFoundError);
});

describe('switching', () => {
  it('queues only a final tombstone when an edit makes the plan private', async () => {
    const { store, id } = await openStoreWithPlan(true);

    await updatePlan(store, id, { title: 'Surprise', shared: false });

    expect(store.records.listPendingRows()).toMatchObject([
      { record: { id, data: null, updatedAt: FINAL_UPDATED_AT } },
    ]);
  });

  it('keeps the private plan under a new id', async () => {
    const { store, id } = await openStoreWithPlan(true);
    const { data } = store.records.getRecord('plan', id)!;

    const newId = await updatePlan(store, id, { shared: false });

    expect(store.records.listRecords('plan')).toMatchObject([
      { id: newId, data: { ...data, shared: false } },
    ]);
  });

  it('leaves no row under the private id when the plan is shared', async () => {
    const { store, id } = await openStoreWithPlan(false);

    const newId = await updatePlan(store, id, { shared: true });

    expect(newId).not.toBe(id);
    expect(store.records.listRows()).toMatchObject([{ record: { id: newId }, isPending: true }]);
  });

  it('makes one copy when it is requested twice at once', async () => {
    const { store, id } = await openStoreWithPlan(true);

    await Promise.allSettled([1, 2].map(() => updatePlan(store, id, { shared: false })));

    expect(store.records.listRecords('plan')).toHaveLength(1);
  });

  it('changes nothing when storage is full', async () => {
    const { store, services, id } = await openStoreWithPlan(true);
    const rows = store.records.listRows();
    services.storage.isFull = true;

    await expect(updatePlan(store, id, { shared: false })).rejects.toThrow(StorageWriteError);

    expect(store.records.listRows()).toEqual(rows);
  });

  it("refuses the partner's plan", async () => {
    const { store } = await openStore();
    const id = await store.createRecord('plan', buildPlanData({ ownerDeviceId: DEVICE_ID }));

    await expect(updatePlan(store, id, { shared: false })).rejects.toThrow('Only ownerDeviceId');
  });

  it("accepts a plan from the user's earlier device", async () => {
    const { store } = await openStore();
    const id = await store.createRecord('plan', buildPlanData({ ownerDeviceId: DEVICE_ID }));
    await store.device.updateValue((device) => ({ ...device, formerDeviceIds: [DEVICE_ID] }));

    await expect(updatePlan(store, id, { shared: false })).resolves.not.toBe(id);
  });
});
