import { buildMomentData, buildPlanData } from '../../../test/builders';
import {
  createPairedRuntimes,
  restartDevice,
  waitUntilSynced,
} from '../../../test/devices/pairedRuntimes';
import { MAX_RETRY_DELAY_MS } from '../../async/backoff';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from './uploader';

beforeEach(() => jest.useFakeTimers());

it('delivers a saved record to the partner', async () => {
  const { first, second } = await createPairedRuntimes();

  const id = await first.runtime.store.createRecord('moment', buildMomentData());
  await waitUntilSynced(first, second);

  expect(second.runtime.store.records.getRecord('moment', id)?.data).toEqual(buildMomentData());
});

it('reports pending changes until the server acknowledges them', async () => {
  const { first } = await createPairedRuntimes();
  const { status } = first.runtime.sync;
  first.backend.transport.channels.acknowledgements.setPaused(true);
  await first.runtime.store.createRecord('moment', buildMomentData());
  await waitUntilSynced(first);
  expect(status.getState().hasPendingChanges).toBe(true);

  first.backend.transport.channels.acknowledgements.setPaused(false);
  await waitUntilSynced(first);

  expect(status.getState().hasPendingChanges).toBe(false);
});

it('uploads an offline edit after a restart', async () => {
  const { first, second } = await createPairedRuntimes();
  first.services.network.setOnline(false);
  const id = await first.runtime.store.createRecord('moment', buildMomentData());
  await restartDevice(first);

  first.services.network.setOnline(true);
  await waitUntilSynced(first, second);

  expect(second.runtime.store.records.getRecord('moment', id)).not.toBeNull();
});

it('uploads queued records in updatedAt order', async () => {
  const { first, advanceTime } = await createPairedRuntimes();
  const { store } = first.runtime;
  first.services.network.setOnline(false);
  const editedId = await store.createRecord('moment', buildMomentData());
  const uneditedId = await store.createRecord('moment', buildMomentData());
  await advanceTime(1);
  await store.updateRecord('moment', editedId, { title: 'Edited' });

  first.services.network.setOnline(true);
  await waitUntilSynced(first);

  const sentIds = first.backend.transport.sentEnvelopes.map(({ id }) => id);
  expect(sentIds.slice(-2)).toEqual([uneditedId, editedId]);
});

it('uploads an edit made while the previous version awaited acknowledgement', async () => {
  const { first, second } = await createPairedRuntimes();
  first.backend.transport.channels.acknowledgements.setPaused(true);
  const id = await first.runtime.store.createRecord('moment', buildMomentData());
  await first.runtime.store.updateRecord('moment', id, { title: 'Edited' });

  first.backend.transport.channels.acknowledgements.setPaused(false);
  await waitUntilSynced(first, second);

  expect(second.runtime.store.records.getRecord('moment', id)?.data.title).toBe('Edited');
});

it('sends nothing for a private plan', async () => {
  const { first } = await createPairedRuntimes();

  const id = await first.runtime.store.createRecord('plan', buildPlanData({ shared: false }));
  await first.runtime.store.deleteRecord(id);
  await waitUntilSynced(first);

  expect(first.backend.transport.sentEnvelopes.map((envelope) => envelope.id)).not.toContain(id);
});

describe('when the server refuses one record', () => {
  async function queueRefusedRecord() {
    const { first, second } = await createPairedRuntimes();
    first.services.network.setOnline(false);
    const refusedId = await first.runtime.store.createRecord('moment', buildMomentData());
    const laterId = await first.runtime.store.createRecord('moment', buildMomentData());
    first.backend.transport.shouldRefuseWrite = ({ id }) => id === refusedId;
    first.services.network.setOnline(true);
    await waitUntilSynced(first, second);
    return { first, second, refusedId, laterId };
  }

  it('delivers the records behind it', async () => {
    const { second, laterId } = await queueRefusedRecord();

    expect(second.runtime.store.records.listRecords('moment')).toMatchObject([{ id: laterId }]);
  });

  it('retries it after a back-off', async () => {
    const { first, second, refusedId } = await queueRefusedRecord();
    first.backend.transport.shouldRefuseWrite = () => false;

    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

    expect(second.runtime.store.records.getRecord('moment', refusedId)).not.toBeNull();
  });
});

describe('when an acknowledgement times out', () => {
  async function timeOutUpload() {
    const { first } = await createPairedRuntimes();
    const { transport } = first.backend;
    transport.channels.requests.setPaused(true);
    transport.restartCount = 0;
    const id = await first.runtime.store.createRecord('moment', buildMomentData());
    await jest.advanceTimersByTimeAsync(ACKNOWLEDGEMENT_TIMEOUT_MS);
    return { transport, id };
  }

  it('restarts the connection', async () => {
    const { transport } = await timeOutUpload();

    expect(transport.restartCount).toBe(1);
  });

  it('adds no duplicate of the unsettled write', async () => {
    const { transport, id } = await timeOutUpload();

    await jest.advanceTimersByTimeAsync(3 * MAX_RETRY_DELAY_MS);

    expect(transport.sentEnvelopes.filter((envelope) => envelope.id === id)).toHaveLength(1);
  });
});
