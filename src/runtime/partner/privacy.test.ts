import { waitUntilSynced } from '../../../test/devices/pairedRuntimes';
import { pairMiaAndRen } from '../../../test/devices/partnerDevices';
import { CRAVINGS, MOODS } from '../../domain/recordData';

async function sendEveryKind() {
  const { mia, ren } = await pairMiaAndRen({ isPremium: true });
  await ren.runtime.partner.saveMood({ mood: 'grateful' });
  await mia.runtime.partner.sendNudge('Secret note');
  await mia.runtime.partner.sendFlower({ type: 'sunflower', note: 'Secret card' });
  await mia.runtime.partner.saveMood({ mood: 'grateful', craving: 'dumplings' });
  await waitUntilSynced(mia, ren);
  return mia.backend;
}

it('sends events that hold only a kind, a record id and an opaque flag', async () => {
  const { pushGateway } = await sendEveryKind();

  const recordId = expect.stringMatching(/^[0-9a-f-]{36}$/);
  expect(pushGateway.sentEvents.map(({ event }) => event)).toEqual([
    { kind: 'nudge', recordId },
    { kind: 'flower', recordId },
    { kind: 'match', recordId, matchFlag: expect.stringMatching(/^[0-9a-f]{32}$/) },
  ]);
});

it('uploads no text, flower type or mood, in plain text or in base64', async () => {
  const { transport } = await sendEveryKind();

  const uploads = transport.sentEnvelopes.map(
    (envelope) => JSON.stringify(envelope) + atob(envelope.ciphertext),
  );
  expect(uploads.join()).not.toMatch(/Secret|sunflower|grateful|dumplings/);
});

it('encrypts every combination of mood and craving to the same length', async () => {
  const { mia } = await pairMiaAndRen({ isPremium: true });
  const { sentEnvelopes } = mia.backend.transport;
  const pairingEnvelopeCount = sentEnvelopes.length;

  for (const mood of [null, ...MOODS]) {
    for (const craving of [null, ...CRAVINGS]) {
      await mia.runtime.partner.saveMood({ mood, craving });
      await waitUntilSynced(mia);
    }
  }

  const lengths = sentEnvelopes.slice(pairingEnvelopeCount).map((item) => item.ciphertext.length);
  expect(lengths).toEqual(Array(13 * 13).fill(lengths[0]));
});
