import {
  signInAnonymously,
  signInWithCustomToken,
  type Auth,
  type User,
  type UserCredential,
} from 'firebase/auth';
import { convertErrors } from './serverErrors';

export interface FirebaseSession {
  /** Returns the persisted uid without signing in. */
  getUid: () => Promise<string | null>;
  /** Signs in anonymously if no session exists, and returns the uid. */
  signIn: () => Promise<string>;
  /** Signs in like `signIn`, and refreshes an expired token. */
  getIdToken: () => Promise<string>;
  /** Replaces the session's claims with those of `customToken`, and returns the uid. */
  applyCustomToken: (customToken: string) => Promise<string>;
}

export function createFirebaseSession(auth: Auth): FirebaseSession {
  let pendingSignIn: Promise<UserCredential> | null = null;

  async function getPersistedUser(): Promise<User | null> {
    await auth.authStateReady();
    return auth.currentUser;
  }

  async function getOrCreateUser(): Promise<User> {
    const user = await getPersistedUser();
    if (user) return user;

    // Concurrent callers share one request, because each request creates a different uid.
    pendingSignIn ??= signInAnonymously(auth).finally(() => {
      pendingSignIn = null;
    });
    return (await pendingSignIn).user;
  }

  return {
    getUid: async () => (await getPersistedUser())?.uid ?? null,
    signIn: () => convertErrors(async () => (await getOrCreateUser()).uid),
    getIdToken: () => convertErrors(async () => (await getOrCreateUser()).getIdToken()),
    applyCustomToken: (customToken) =>
      convertErrors(async () => (await signInWithCustomToken(auth, customToken)).user.uid),
  };
}
