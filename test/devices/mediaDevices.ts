import { getMediaState } from '../../src/domain/expiry';
import { getMediaFailure } from '../../src/runtime/media/mediaFailure';
import { waitUntilSynced, type FakeDevice } from './pairedRuntimes';
import { pairMiaAndRen } from './partnerDevices';

export function listMedia({ runtime }: FakeDevice) {
  return runtime.store.records.listRecords('ephemeral');
}

export function listMediaStates(device: FakeDevice) {
  return listMedia(device).map(({ data }) => getMediaState(data, device.services.clock.getNowMs()));
}

export function listSentEventKinds({ backend }: FakeDevice) {
  return backend.pushGateway.sentEvents.map(({ event }) => event.kind);
}

/** Resolves with `null` when the media loads. */
export function getLoadFailure({ runtime }: FakeDevice, id: string) {
  return runtime.media.loadContent(id).then(() => null, getMediaFailure);
}

export async function pickSnapDraft({ runtime }: FakeDevice) {
  return (await runtime.media.pickSnap('gallery'))!;
}

export async function deliverSnap(sender: FakeDevice) {
  const id = await (await pickSnapDraft(sender)).sendDraft();
  await waitUntilSynced(sender);
  return id!;
}

export async function deliverVoiceNote(sender: FakeDevice) {
  await sender.runtime.media.composer.startRecording('held');
  await sender.runtime.media.composer.stopAndSendRecording();
  await waitUntilSynced(sender);
  return listMedia(sender).at(-1)!.id;
}

/** Does what the viewer does. */
export async function openSnap(recipient: FakeDevice, id: string) {
  await recipient.runtime.media.loadContent(id);
  await recipient.runtime.media.markAsOpened(id);
  await waitUntilSynced(recipient);
}

/** Returns a Premium pair in which Mia has sent Ren one snap or voice note. */
export async function pairWithSentMedia(deliverMedia = deliverSnap) {
  const pair = await pairMiaAndRen({ isPremium: true });
  return { ...pair, id: await deliverMedia(pair.mia) };
}

export async function pairWithOpenedSnap() {
  const pair = await pairWithSentMedia();
  await openSnap(pair.ren, pair.id);
  return pair;
}
