import { createSerialQueue } from '../../async/serialQueue';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import type { PhotoSource } from '../../services/Photos';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectAvailableMedia } from '../../store/mediaSelectors';
import { selectIsPaired } from '../../store/selectors';
import type { SyncClient } from '../../sync/syncClient';
import type { RuntimeCore } from '../runtimeCore';
import { createContentLoader, type ContentLoader } from './contentLoader';
import { keepContent, startKeptFileDeletion } from './keeping';
import type { KeptFiles } from './keptFiles';
import type { MediaContent } from './MediaContent';
import { createMediaDraft, type MediaDraft } from './mediaDraft';
import { pickSnap } from './pickSnap';
import { recoverMediaFiles } from './recoverMediaFiles';
import { startMediaExpiry, startViewingPeriod } from './viewingPeriod';
import { createVoiceComposer, type VoiceComposer } from './voiceComposer';
import { createVoicePlayer, type VoicePlayer } from './voicePlayer';

/** The player's `sourceId` for a draft, which has no record id. */
export const DRAFT_SOURCE_ID = 'draft';

/** Snaps and voice notes. `getMediaFailure` classifies each rejection. */
export interface Media extends Pick<ContentLoader, 'loadContent'> {
  composer: VoiceComposer;
  player: VoicePlayer;
  createDraft: (content: MediaContent) => MediaDraft;
  /** Resolves with `null` when the user cancels. */
  pickSnap: (source: PhotoSource) => Promise<MediaDraft | null>;
  /** Call it when a snap is on screen. Only the first call has an effect. */
  markAsOpened: (id: string) => Promise<void>;
  keepMedia: (id: string) => Promise<void>;
  /** The first playback starts the viewing period. */
  toggleVoiceNote: (id: string) => void;
  toggleDraftPlayback: (draft: MediaDraft) => void;
  /** Call it once all rows are loaded, and before sync removes expired ones. It never rejects. */
  startMedia: () => Promise<Unsubscribe>;
}

export function createMedia(
  { services, store, time }: RuntimeCore,
  sync: SyncClient,
  keptFiles: KeptFiles,
): Media {
  const context = { services, store, sync, keptFiles };
  const loader = createContentLoader(context);
  const player = createVoicePlayer(services);
  const composer = createVoiceComposer(context, player);
  const runSerially = createSerialQueue();

  const markAsOpened = (id: string) => runSerially(() => startViewingPeriod(context, id));
  const isUnavailable = (id: string) => !selectAvailableMedia(store, id, services.clock.getNowMs());

  function releaseUnavailableMedia(): void {
    loader.evictDownloads(isUnavailable);
    const { sourceId } = player.getState();
    if (sourceId && sourceId !== DRAFT_SOURCE_ID && isUnavailable(sourceId)) player.stopPlayback();
  }

  /** In the background no timer runs and the clock can be set back, so the server decides again. */
  function releaseAllMedia(): void {
    loader.evictDownloads(() => true);
    player.stopPlayback();
  }

  /** Playback takes over the audio session, so a recording in progress becomes a draft first. */
  async function loadVoiceNote(id: string): Promise<MediaContent> {
    await composer.stopRecording();
    return loader.loadContent(id);
  }

  return {
    composer,
    player,
    markAsOpened,
    loadContent: loader.loadContent,
    createDraft: (content) => createMediaDraft(context, content),
    pickSnap: (source) => pickSnap(context, source),

    async keepMedia(id) {
      const { bytes } = await loader.loadContent(id);
      await runSerially(() => keepContent(context, id, bytes));
      loader.evictDownloads((downloadId) => downloadId === id);
    },

    toggleVoiceNote: (id) =>
      player.togglePlayback({
        id,
        loadContent: () => loadVoiceNote(id),
        onAudible: () => markAsOpened(id),
      }),

    toggleDraftPlayback: ({ content }) =>
      player.togglePlayback({ id: DRAFT_SOURCE_ID, loadContent: () => Promise.resolve(content) }),

    async startMedia() {
      await recoverMediaFiles(context);
      return combineUnsubscribes([
        startMediaExpiry(context, time),
        startKeptFileDeletion(context),
        store.subscribe(releaseUnavailableMedia),
        time.subscribe(releaseUnavailableMedia),
        services.lifecycle.subscribeToForeground((isForeground) => {
          if (!isForeground) releaseAllMedia();
        }),
        // A draft must not reach a later partner.
        observeInputs(
          [store.pairing],
          () => selectIsPaired(store),
          () => void composer.resetComposer(),
        ),
        () => void composer.resetComposer(),
      ]);
    },
  };
}
