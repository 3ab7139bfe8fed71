import {
  createPairedRuntimes,
  pairDevices,
  restartDevice,
  waitUntilSynced,
  type FakeDevice,
} from '../../../test/devices/pairedRuntimes';
import { buildNoteData } from '../../../test/partnerBuilders';
import { MAX_RETRY_DELAY_MS } from '../../async/backoff';
import { NOTE_TTL_MS } from '../../domain/expiry';

beforeEach(() => jest.useFakeTimers());

async function sendNote(device: FakeDevice) {
  const { store, sync } = device.runtime;
  const recordId = await store.createRecord('nudge', buildNoteData({ from: store.getDeviceId() }));
  await sync.enqueueCall({ name: 'sendEvent', event: { kind: 'nudge', recordId } });
  await waitUntilSynced(device);
  return recordId;
}

function listSentRecordIds({ backend }: FakeDevice) {
  return backend.pushGateway.sentEvents.map(({ event }) => event.recordId);
}

it('holds an event until its record is acknowledged', async () => {
  const { first } = await createPairedRuntimes();
  first.backend.transport.channels.acknowledgements.setPaused(true);

  await sendNote(first);

  expect(listSentRecordIds(first)).toEqual([]);
});

it('sends offline events once and in order after a restart', async () => {
  const { first } = await createPairedRuntimes();
  first.services.network.setOnline(false);
  const recordIds = [await sendNote(first), await sendNote(first), await sendNote(first)];
  await restartDevice(first);

  first.services.network.setOnline(true);
  await waitUntilSynced(first);

  expect(listSentRecordIds(first)).toEqual(recordIds);
});

it('keeps the order while it retries an unavailable server', async () => {
  const { first } = await createPairedRuntimes();
  first.backend.pushGateway.failureCode = 'unavailable';
  const earlierId = await sendNote(first);
  first.backend.pushGateway.failureCode = null;
  const laterId = await sendNote(first);

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(listSentRecordIds(first)).toEqual([earlierId, laterId]);
});

it('continues after a call that the server refuses permanently', async () => {
  const { first } = await createPairedRuntimes();
  await first.runtime.sync.enqueueCall({ name: 'startBlobExpiry', blobRef: 'missing' });

  const recordId = await sendNote(first);

  expect(listSentRecordIds(first)).toEqual([recordId]);
});

it('drops the event of a note that expired unsent', async () => {
  const { first, advanceTime } = await createPairedRuntimes();
  first.services.network.setOnline(false);
  await sendNote(first);
  await advanceTime(NOTE_TTL_MS);

  first.services.network.setOnline(true);
  await waitUntilSynced(first);

  expect(listSentRecordIds(first)).toEqual([]);
});

it("does not send a former pair's event", async () => {
  const { first, second } = await createPairedRuntimes();
  first.services.network.setOnline(false);
  await sendNote(first);
  await first.runtime.sync.pairing.leavePair();
  first.services.network.setOnline(true);
  await waitUntilSynced(first, second);

  await pairDevices(first, second);

  expect(listSentRecordIds(first)).toEqual([]);
});
