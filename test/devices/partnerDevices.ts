import { createFakeClock } from '../fakes/fakeClock';
import { grantPremium } from '../fakes/premiumGrant';
import { createPairedRuntimes, waitUntilSynced, type FakeDevice } from './pairedRuntimes';

/** Pairs Mia in Berlin (12:00) with Ren in Tokyo (20:00). Both allow notifications. */
export async function pairMiaAndRen({ isPremium = false } = {}) {
  const tokyoClock = createFakeClock({ timeZone: 'Asia/Tokyo' });
  const { first, second, ...pair } = await createPairedRuntimes(
    {},
    { services: { clock: tokyoClock } },
  );
  for (const { runtime, services } of [first, second]) {
    services.notifications.permission = 'granted';
    if (isPremium) await grantPremium(runtime.store);
  }
  return { ...pair, mia: first, ren: second };
}

export function listNudges({ runtime }: FakeDevice) {
  return runtime.store.records.listRecords('nudge');
}

/** Sends a note, delivers it as far as the network allows, and returns its id. */
export async function deliverNote(sender: FakeDevice, text = 'Miss you') {
  await sender.runtime.partner.sendNudge(text);
  await waitUntilSynced(sender);
  return listNudges(sender).find(({ data }) => data.text === text)!.id;
}

export async function setOnline(device: FakeDevice, isOnline: boolean) {
  device.services.network.setOnline(isOnline);
  await waitUntilSynced(device);
}

export async function setForeground(device: FakeDevice, isForeground: boolean) {
  device.services.lifecycle.setForeground(isForeground);
  await waitUntilSynced(device);
}
