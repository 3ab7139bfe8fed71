import { createStore } from 'zustand/vanilla';
import { MAX_BLOB_BYTES } from '../../../contract/limits';
import { memoizeAsync } from '../../async/memoizeAsync';
import { UNOPENED_MEDIA_TTL_MS } from '../../domain/expiry';
import type { Observable } from '../../store/Observable';
import { assertPremium } from '../../store/premiumGate';
import { selectIsPaired } from '../../store/selectors';
import { requireBackend } from '../../sync/requireBackend';
import { createMediaKey, encryptMedia } from './mediaCipher';
import type { MediaContent } from './MediaContent';
import type { MediaContext } from './MediaContext';
import { MediaError, reportMediaFailure, type MediaFailure } from './mediaFailure';

export interface DraftState {
  isSending: boolean;
  /** The uploaded fraction, from 0 to 1. */
  progress: number;
  /** Why the last attempt failed. */
  failure: MediaFailure | null;
}

/** Media that is not sent yet. It exists in memory only. */
export interface MediaDraft extends Observable<DraftState> {
  content: MediaContent;
  /** Resolves with the record's id, or with `null` if nothing was sent. It can be retried. */
  sendDraft: () => Promise<string | null>;
  /** An upload in progress then creates no record, so nobody has the key of its blob. */
  discardDraft: () => void;
}

export async function assertCanSend({ services, store }: MediaContext): Promise<void> {
  assertPremium(store, 'ephemeral', services.clock.getNowMs());
  if (!(await services.network.isOnline())) throw new MediaError('offline');
}

export function createMediaDraft(context: MediaContext, content: MediaContent): MediaDraft {
  const { services, store, sync } = context;
  const { bytes, ...description } = content;
  const { setState, ...observable } = createStore<DraftState>(() => ({
    isSending: false,
    progress: 0,
    failure: null,
  }));
  let isDiscarded = false;

  // A retry uploads the same ciphertext, which the server stores once.
  const encryptOnce = memoizeAsync(async () => {
    const blobKey = await createMediaKey(services.random);
    return { blobKey, blob: await encryptMedia(bytes, blobKey, services.random) };
  });

  async function uploadBlob() {
    await assertCanSend(context);
    const { blobKey, blob } = await encryptOnce();
    if (blob.length > MAX_BLOB_BYTES) throw new MediaError('tooLarge');
    const { blobStore } = await requireBackend(services);
    const blobRef = await blobStore.putBlob(blob, {
      ttlMs: UNOPENED_MEDIA_TTL_MS,
      onProgress: (progress) => setState({ progress }),
    });
    return { blobKey, blobRef };
  }

  const createRecordOnce = memoizeAsync(async () => {
    const blobFields = await uploadBlob();
    if (isDiscarded || !selectIsPaired(store)) throw new MediaError('expired');
    return store.createRecord('ephemeral', {
      ...description,
      ...blobFields,
      from: store.getDeviceId(),
      sentAt: services.clock.getNowMs(),
      openedAt: null,
      expiresAt: null,
      kept: false,
    });
  });

  async function sendDraft(): Promise<string | null> {
    setState({ isSending: true, progress: 0, failure: null });
    try {
      const recordId = await createRecordOnce();
      await sync.enqueueCall({ name: 'sendEvent', event: { kind: 'media', recordId } });
      return recordId;
    } catch (error) {
      setState({ isSending: false, failure: reportMediaFailure(services.logger, error) });
      return null;
    }
  }

  function discardDraft(): void {
    isDiscarded = true;
  }

  return { ...observable, content, sendDraft, discardDraft };
}
