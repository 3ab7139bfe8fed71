import {
  collection,
  orderBy,
  query,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { eventDocumentSchema } from '../../contract/events';
import type { PairEvent, PushGateway } from '../services/PushGateway';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { FirebaseSession } from './firebaseSession';
import type { FunctionsClient } from './functionsClient';
import { toServerError } from './serverErrors';
import { subscribeToQuery } from './subscribeToQuery';

/** Delivers events through the pair's `events` collection, where the uid addresses a device. */
export function createFirestorePushGateway(
  firestore: Firestore,
  { callFunction }: FunctionsClient,
  session: FirebaseSession,
): PushGateway {
  function createEventQuery(pairId: string, uid: string) {
    return query(
      collection(firestore, 'pairs', pairId, 'events'),
      where('recipientIds', 'array-contains', uid),
      orderBy('createdAt'),
    );
  }

  return {
    registerDevice: session.signIn,

    async sendEvent(pairId, event) {
      await callFunction('sendEvent', { pairId, event });
    },

    subscribeToEvents(pairId, observer) {
      let unsubscribe: Unsubscribe | null = null;
      let isCancelled = false;

      session
        .signIn()
        .then((uid) => {
          if (isCancelled) return;
          unsubscribe = subscribeToQuery(createEventQuery(pairId, uid), parseEvent, observer);
        })
        .catch((error: unknown) => {
          if (!isCancelled) observer.onError(toServerError(error));
        });

      return () => {
        isCancelled = true;
        unsubscribe?.();
      };
    },
  };
}

/** Returns `null` for a kind that a newer app version introduced. */
function parseEvent(snapshot: QueryDocumentSnapshot): PairEvent | null {
  const event = eventDocumentSchema.safeParse(snapshot.data());
  if (!event.success) return null;

  const { kind, recordId, createdAt } = event.data;
  return { id: snapshot.id, kind, recordId, createdAt };
}
