import {
  createPairedRuntimes,
  restartDevice,
  waitUntilSynced,
} from '../../test/devices/pairedRuntimes';
import { buildNoteData } from '../../test/partnerBuilders';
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
  return { sender: first, id, advanceTime, isOnServer };
}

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

  it('does not count as a pending change', async () => {
    const { sync } = await expireQueuedNote();

    expect(sync.status.getState().hasPendingChanges).toBe(false);
  });
});
