import { buildNoteData } from '../../test/expiringRecords';
import {
  createPairedRuntimes,
  restartDevice,
  waitUntilSynced,
} from '../../test/fakes/pairedRuntimes';
import { NOTE_TTL_MS } from '../domain/expiry';
import { isUnsentNote } from './expirySweep';

async function sendNote({ isSenderOnline = true } = {}) {
  const { server, first, second, advanceTime } = await createPairedRuntimes();
  const { store } = first.runtime;
  first.services.network.setOnline(isSenderOnline);
  const id = await store.createRecord('nudge', buildNoteData({ from: store.getDeviceId() }));
  await waitUntilSynced(first, second);
  const isOnServer = () =>
    server.database.listDocuments().some(({ envelope }) => envelope.id === id);
  return { sender: first, recipient: second, id, advanceTime, isOnServer };
}

it('removes an expired note from the storage of both devices', async () => {
  const { sender, recipient, id, advanceTime } = await sendNote();

  await advanceTime(NOTE_TTL_MS);

  expect(sender.services.storage.items.has(`record:${id}`)).toBe(false);
  expect(recipient.services.storage.items.has(`record:${id}`)).toBe(false);
});

it('removes an expired note after unpairing', async () => {
  const { sender, id, advanceTime } = await sendNote();
  await sender.runtime.sync.pairing.leavePair();

  await advanceTime(NOTE_TTL_MS);

  expect(sender.runtime.store.records.getRow(id)).toBeUndefined();
});

it('deletes the document of a note that expired offline, after a restart', async () => {
  const { sender, advanceTime, isOnServer } = await sendNote();
  sender.services.network.setOnline(false);
  await advanceTime(NOTE_TTL_MS);
  await restartDevice(sender);
  expect(isOnServer()).toBe(true);

  sender.services.network.setOnline(true);
  await waitUntilSynced(sender);

  expect(isOnServer()).toBe(false);
});

it('restores a note on the sender that the recipient kept offline before its expiry', async () => {
  const { sender, recipient, id, advanceTime } = await sendNote();
  recipient.services.network.setOnline(false);
  await recipient.runtime.store.updateRecord('nudge', id, { kept: true });
  await advanceTime(2 * NOTE_TTL_MS);

  recipient.services.network.setOnline(true);
  await waitUntilSynced(sender, recipient);

  expect(sender.runtime.store.records.getRecord('nudge', id)?.data.kept).toBe(true);
});

describe('a note that is still queued at its expiry', () => {
  async function expireQueuedNote() {
    const { sender, id, advanceTime, isOnServer } = await sendNote({ isSenderOnline: false });
    await advanceTime(NOTE_TTL_MS);
    sender.services.network.setOnline(true);
    await waitUntilSynced(sender);
    return { ...sender.runtime, id, isOnServer };
  }

  it('stays on the device as unsent', async () => {
    const { services, store, id } = await expireQueuedNote();

    const note = store.records.getRecord('nudge', id)!;

    expect(isUnsentNote(store, note, services.clock.getNowMs())).toBe(true);
  });

  it('is not uploaded', async () => {
    const { isOnServer } = await expireQueuedNote();

    expect(isOnServer()).toBe(false);
  });

  it('is no pending change', async () => {
    const { sync } = await expireQueuedNote();

    expect(sync.status.getState().hasPendingChanges).toBe(false);
  });
});
