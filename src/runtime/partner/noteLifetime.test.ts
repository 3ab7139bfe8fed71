import { waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import {
  deliverNote,
  listNudges,
  pairMiaAndRen,
  setOnline,
} from '../../../test/devices/partnerDevices';
import { NOTE_TTL_MS } from '../../domain/expiry';
import { removeKeptItem } from '../../store/partnerActions';
import { RecordNotFoundError } from '../../store/storeErrors';
import { isUnsentNote } from '../../sync/expirySweep';

const KEPT_NOTES = [{ data: { text: 'Miss you', kept: true } }];

async function pairAndDeliverNote() {
  const pair = await pairMiaAndRen();
  return { ...pair, noteId: await deliverNote(pair.mia) };
}

async function pairAndKeepNote() {
  const pair = await pairAndDeliverNote();
  await pair.ren.runtime.partner.keepNote(pair.noteId);
  await waitUntilSynced(pair.mia);
  return pair;
}

describe('an expired note', () => {
  it('is gone from the storage of both devices', async () => {
    const { mia, ren, advanceTime } = await pairAndDeliverNote();

    await advanceTime(NOTE_TTL_MS);

    const storedValues = [mia, ren].flatMap(({ services }) => [...services.storage.items.values()]);
    expect(storedValues.join()).not.toContain('Miss you');
  });

  it('is gone from the server', async () => {
    const { server, noteId, advanceTime } = await pairAndDeliverNote();

    await advanceTime(NOTE_TTL_MS);

    const documentIds = server.database.listDocuments().map(({ envelope }) => envelope.id);
    expect(documentIds).not.toContain(noteId);
  });

  it('cannot be kept', async () => {
    const { ren, noteId, advanceTime } = await pairAndDeliverNote();

    await advanceTime(NOTE_TTL_MS);

    await expect(ren.runtime.partner.keepNote(noteId)).rejects.toThrow(RecordNotFoundError);
  });
});

describe('keeping', () => {
  it('is refused for the sender', async () => {
    const { mia, noteId } = await pairAndDeliverNote();

    await expect(mia.runtime.partner.keepNote(noteId)).rejects.toThrow('not the recipient');
  });

  it('prevents expiry on both devices', async () => {
    const { mia, ren, advanceTime } = await pairAndKeepNote();

    await advanceTime(NOTE_TTL_MS);

    expect([mia, ren].map(listNudges)).toMatchObject([KEPT_NOTES, KEPT_NOTES]);
  });

  it('holds on both devices when it is done offline and uploaded after the expiry', async () => {
    const { mia, ren, noteId, advanceTime } = await pairAndDeliverNote();
    await setOnline(ren, false);

    await ren.runtime.partner.keepNote(noteId);
    await advanceTime(2 * NOTE_TTL_MS);
    await setOnline(ren, true);

    expect([mia, ren].map(listNudges)).toMatchObject([KEPT_NOTES, KEPT_NOTES]);
  });

  it('survives unpairing', async () => {
    const { mia, ren, advanceTime } = await pairAndKeepNote();

    await mia.runtime.sync.pairing.leavePair();
    await advanceTime(NOTE_TTL_MS);

    expect(listNudges(ren)).toMatchObject(KEPT_NOTES);
  });
});

describe('removing a kept note', () => {
  it('deletes it on both devices', async () => {
    const { mia, ren } = await pairAndKeepNote();

    await removeKeptItem(ren.runtime.store, listNudges(ren)[0]);
    await waitUntilSynced(mia);

    expect([mia, ren].flatMap(listNudges)).toEqual([]);
  });

  it('is refused for the sender', async () => {
    const { mia } = await pairAndKeepNote();

    const removal = removeKeptItem(mia.runtime.store, listNudges(mia)[0]);

    await expect(removal).rejects.toThrow('not the recipient');
  });
});

describe('a note that was queued for 24 hours', () => {
  async function pairWithUnsentNote() {
    const { mia, ren, advanceTime } = await pairMiaAndRen();
    await setOnline(mia, false);
    const noteId = await deliverNote(mia);
    await advanceTime(NOTE_TTL_MS);
    await setOnline(mia, true);
    return { mia, ren, noteId };
  }

  it('stays on the sending device as unsent', async () => {
    const { mia } = await pairWithUnsentNote();

    const [note] = listNudges(mia);

    expect(isUnsentNote(mia.runtime.store, note, mia.services.clock.getNowMs())).toBe(true);
  });

  it('reaches the partner when it is sent again', async () => {
    const { mia, ren, noteId } = await pairWithUnsentNote();

    await mia.runtime.partner.resendNudges([noteId]);
    await waitUntilSynced(ren);

    expect(ren.runtime.notifier.banner.getState()).toMatchObject({ latestRecordId: noteId });
  });

  it('leaves no row when it is discarded', async () => {
    const { mia, noteId } = await pairWithUnsentNote();

    await mia.runtime.partner.discardNudges([noteId]);

    expect(mia.runtime.store.records.getRow(noteId)).toBeUndefined();
  });
});

it('deletes the document of a discarded note whose acknowledgement was lost', async () => {
  const { server, mia, advanceTime } = await pairMiaAndRen();
  mia.backend.transport.channels.acknowledgements.setPaused(true);
  const noteId = await deliverNote(mia);
  await advanceTime(NOTE_TTL_MS);

  await mia.runtime.partner.discardNudges([noteId]);
  await waitUntilSynced(mia);

  expect(server.database.listDocuments().map(({ envelope }) => envelope.id)).not.toContain(noteId);
  // Clears the timeouts of the pending writes, which would outlive the test.
  mia.backend.transport.channels.acknowledgements.setPaused(false);
});
