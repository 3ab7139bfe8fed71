import { saveOwnProfile } from '../../store/coupleActions';
import { selectIsPaired, selectOwnName } from '../../store/selectors';
import { leavePair } from '../membership';
import type { SyncContext } from '../SyncContext';

/** Leaves `wasPaired` set, so that pairing still asks first if a crash leaves any row. */
async function removeStoryData(context: SyncContext): Promise<void> {
  const { services, store } = context;
  await leavePair(context);
  // The files go first, because nothing deletes a file whose row is missing.
  await services.files.emptyDirectory('kept');
  await store.records.removeAllRows();
  await store.updateSettings({ partnerNickname: '' });
  await store.device.updateValue((device) => ({ ...device, formerDeviceIds: [] }));
}

export async function eraseStory(context: SyncContext): Promise<void> {
  await removeStoryData(context);
  await context.store.pairing.resetValue();
}

export async function startNewStory(context: SyncContext): Promise<void> {
  const { services, store } = context;
  const name = selectOwnName(store);
  await removeStoryData(context);
  await saveOwnProfile(store, { name, timeZone: services.clock.getTimeZone() });
  await store.pairing.resetValue();
}

export async function markStoryAsPaired(
  context: SyncContext,
  partnerDeviceId: string | null,
): Promise<void> {
  if (selectIsPaired(context.store)) return;
  // An open invitation would pass the story to whoever holds its code, without the question.
  await leavePair(context);
  await context.store.pairing.updateValue((state) => ({
    ...state,
    status: 'unpaired',
    wasPaired: true,
    partnerDeviceId: state.partnerDeviceId ?? partnerDeviceId,
  }));
}
