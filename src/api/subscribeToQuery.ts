import { onSnapshot, type Query, type QueryDocumentSnapshot } from 'firebase/firestore';
import type { SnapshotObserver } from '../services/SyncTransport';
import type { Unsubscribe } from '../services/Unsubscribe';
import { toServerError } from './serverErrors';

/**
 * Delivers the query's documents once the server has confirmed them, and then each added or
 * modified one. A document for which `parseDocument` returns `null` is skipped.
 */
export function subscribeToQuery<Item>(
  query: Query,
  parseDocument: (document: QueryDocumentSnapshot) => Item | null,
  observer: SnapshotObserver<Item[]>,
): Unsubscribe {
  // Firestore reports a change once, possibly in a cached snapshot, so changes are buffered here.
  const undeliveredDocuments = new Map<string, QueryDocumentSnapshot>();
  let isFirstDelivery = true;

  // Without metadata changes, no event marks the transition from the cache to the server.
  const options = { includeMetadataChanges: true };

  return onSnapshot(query, options, {
    next(snapshot) {
      for (const { type, doc } of snapshot.docChanges(options)) {
        const isOnServer = type !== 'removed' && !doc.metadata.hasPendingWrites;
        if (isOnServer) undeliveredDocuments.set(doc.id, doc);
        else undeliveredDocuments.delete(doc.id);
      }
      if (snapshot.metadata.fromCache) return;
      if (undeliveredDocuments.size === 0 && !isFirstDelivery) return;

      const items = [...undeliveredDocuments.values()].map(parseDocument);
      undeliveredDocuments.clear();
      isFirstDelivery = false;
      observer.onSnapshot(items.filter((item) => item !== null));
    },
    error: (error) => observer.onError(toServerError(error)),
  });
}
