import { restartDevice, waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import {
  deliverNote,
  listNudges,
  pairMiaAndRen,
  setOnline,
} from '../../../test/devices/partnerDevices';
import { PremiumRequiredError } from '../../store/premiumGate';
import type { PartnerCommands } from './partnerCommands';

describe('sending', () => {
  it('delivers all of thirty quick taps', async () => {
    const { mia, ren } = await pairMiaAndRen();

    await Promise.all(Array.from({ length: 30 }, () => mia.runtime.partner.sendNudge('')));
    await waitUntilSynced(ren);

    expect(listNudges(ren)).toHaveLength(30);
  });

  it('accepts a note of 120 characters that each have several code points', async () => {
    const { mia, ren } = await pairMiaAndRen();

    await deliverNote(mia, '👩‍❤️‍👨'.repeat(120));

    expect(listNudges(ren)).toHaveLength(1);
  });

  it('refuses a note of 121 characters', async () => {
    const { mia } = await pairMiaAndRen();

    await expect(mia.runtime.partner.sendNudge('a'.repeat(121))).rejects.toThrow('tooLong');
  });

  it('delivers a rose without Premium', async () => {
    const { mia, ren } = await pairMiaAndRen();

    await mia.runtime.partner.sendFlower({ type: 'rose', note: 'For you' });
    await waitUntilSynced(ren);

    expect(ren.runtime.store.records.listRecords('flower')).toMatchObject([
      { data: { type: 'rose', note: 'For you' } },
    ]);
  });

  it('stores a mood and a craving that are chosen at once in one record', async () => {
    const { mia } = await pairMiaAndRen({ isPremium: true });
    const { partner, store } = mia.runtime;

    await Promise.all([partner.saveMood({ mood: 'calm' }), partner.saveMood({ craving: 'cake' })]);

    expect(store.records.listRecords('dailyMood')).toMatchObject([
      { data: { mood: 'calm', craving: 'cake' } },
    ]);
  });
});

describe.each<[string, (partner: PartnerCommands) => Promise<void>]>([
  ['heart rain', (partner) => partner.sendHeartRain()],
  ['a tulip', (partner) => partner.sendFlower({ type: 'tulip', note: '' })],
  ['a mood', (partner) => partner.saveMood({ mood: 'happy' })],
])('%s', (_description, runCommand) => {
  it('is refused without Premium', async () => {
    const { mia } = await pairMiaAndRen();

    await expect(runCommand(mia.runtime.partner)).rejects.toThrow(PremiumRequiredError);
  });

  it('is accepted with Premium', async () => {
    const { mia } = await pairMiaAndRen({ isPremium: true });

    await expect(runCommand(mia.runtime.partner)).resolves.toBeUndefined();
  });
});

describe('notes that are sent offline before a restart', () => {
  async function queueNotesAndRestart() {
    const { mia, ren, advanceTime } = await pairMiaAndRen();
    await setOnline(mia, false);
    const noteIds: string[] = [];
    for (const text of ['First', 'Second', 'Third']) {
      noteIds.push(await deliverNote(mia, text));
      await advanceTime(1);
    }
    await restartDevice(mia);
    return { mia, ren, noteIds };
  }

  it('stay pending', async () => {
    const { mia, noteIds } = await queueNotesAndRestart();

    const pendingRows = mia.runtime.store.records.listPendingRows();

    expect(pendingRows.map(({ record }) => record.id)).toEqual(noteIds);
  });

  it('arrive once and in order', async () => {
    const { mia, ren, noteIds } = await queueNotesAndRestart();

    await setOnline(mia, true);

    expect(listNudges(ren).map(({ id }) => id)).toEqual(noteIds);
  });

  it('have their events sent once and in order', async () => {
    const { mia, noteIds } = await queueNotesAndRestart();

    await setOnline(mia, true);

    expect(mia.backend.pushGateway.sentEvents.map(({ event }) => event.recordId)).toEqual(noteIds);
  });
});
