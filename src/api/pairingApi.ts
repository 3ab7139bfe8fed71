import type { PairingApi } from '../services/PairingApi';
import type { FirebaseSession } from './firebaseSession';
import type { FunctionsClient } from './functionsClient';

export function createPairingApi(
  { callFunction }: FunctionsClient,
  session: FirebaseSession,
): PairingApi {
  return {
    getUid: session.getUid,

    async createPair(pairId) {
      const { customToken, inviteExpiresAt } = await callFunction('createPair', { pairId });
      return { uid: await session.applyCustomToken(customToken), inviteExpiresAt };
    },

    async joinPair(pairId) {
      const { customToken } = await callFunction('joinPair', { pairId });
      return { uid: await session.applyCustomToken(customToken) };
    },

    async deletePair(pairId) {
      await callFunction('deletePair', { pairId });
    },
  };
}
