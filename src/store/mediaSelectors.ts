import { getMediaState } from '../domain/expiry';
import type { Ephemeral } from '../domain/records';
import type { AppStore } from './appStore';
import { isOwnDevice, selectIsPaired } from './selectors';

/** Returns the media if this device may open it: received, and either kept or still on the server. */
export function selectAvailableMedia(store: AppStore, id: string, nowMs: number): Ephemeral | null {
  const media = store.records.getRecord('ephemeral', id);
  if (!media || isOwnDevice(store, media.data.from)) return null;
  const state = getMediaState(media.data, nowMs);
  return state === 'kept' || (state !== 'expired' && selectIsPaired(store)) ? media : null;
}
