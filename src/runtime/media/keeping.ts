import { observeInputs } from '../../async/subscriptions';
import type { Ephemeral } from '../../domain/records';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { MediaContext } from './MediaContext';

/**
 * The steps that follow saving the file. Each is idempotent and the record changes last, so a file
 * whose record is not kept identifies a keep that a crash interrupted.
 */
async function completeKeep(
  { services, store, sync }: MediaContext,
  { id, data }: Ephemeral,
): Promise<void> {
  await sync.enqueueCall({ name: 'deleteBlob', blobRef: data.blobRef });
  await sync.enqueueCall({ name: 'sendEvent', event: { kind: 'kept', recordId: id } });
  const openedAt = data.openedAt ?? services.clock.getNowMs();
  await store.updateRecord('ephemeral', id, { kept: true, blobKey: '', openedAt });
}

export async function keepContent(
  context: MediaContext,
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  const media = context.store.records.getRecord('ephemeral', id);
  if (!media || media.data.kept) return;
  await context.keptFiles.saveKeptFile(id, bytes);
  await completeKeep(context, media);
}

/**
 * Completes interrupted keeps and deletions. A file without a row stays: the row may be corrupt, and
 * sync or an import can restore it.
 */
export async function reconcileKeptFiles(context: MediaContext): Promise<void> {
  const { store, keptFiles } = context;
  for (const id of await keptFiles.listKeptIds()) {
    const media = store.records.getRecord('ephemeral', id);
    const hasTombstone = store.records.getRow(id)?.record.data === null;
    if (hasTombstone) await keptFiles.deleteKeptFile(id);
    else if (media && !media.data.kept) await completeKeep(context, media);
  }
}

/** Deletes a kept file when its record is deleted. */
export function startKeptFileDeletion({ services, store, keptFiles }: MediaContext): Unsubscribe {
  let keptIds: string[] = [];

  function deleteFile(id: string): void {
    keptFiles.deleteKeptFile(id).catch((error: unknown) => {
      services.logger.logError(`Failed to delete kept file ${id}`, error);
    });
  }

  return observeInputs(
    [store.records],
    () => ({ records: store.records.listRecords('ephemeral') }),
    ({ records }) => {
      keptIds.filter((id) => !store.records.getRecord('ephemeral', id)).forEach(deleteFile);
      keptIds = records.filter(({ data }) => data.kept).map(({ id }) => id);
    },
  );
}
