import { leavePair } from '../membership';
import type { SyncContext } from '../SyncContext';
import { acceptInvitation, createInvitation } from './invitation';
import type { PairingOptions, PairingResult } from './pairingAttempt';
import { chooseStartDate, type StartDateSource } from './startDateChoice';
import { eraseStory, markStoryAsPaired, startNewStory } from './storyHistory';

/** Changes run one at a time. Only `createInvitation` and `joinPair` need the network. */
export interface PairingActions {
  /** Replaces an open invitation. Every invitation has a new code, and so a new key. */
  createInvitation: (options?: PairingOptions) => Promise<PairingResult>;
  /** Returns `null` unless an invitation is open. */
  getInvitationCode: () => Promise<string | null>;
  /** `text` is a code, a link or a whole invitation. */
  joinPair: (text: string, options?: PairingOptions) => Promise<PairingResult>;
  chooseStartDate: (source: StartDateSource) => Promise<void>;
  /** Unpairs, or cancels the invitation. The key is deleted now, and the pair when online. */
  leavePair: () => Promise<void>;
  dismissNotice: () => Promise<void>;
  /** Leaves the pair, then removes every row and kept file, and all state about a partner. */
  eraseStory: () => Promise<void>;
  /** Like `eraseStory`, but keeps the user's own name. */
  startNewStory: () => Promise<void>;
  /** Call it before importing the rows of a paired story. It cancels an open invitation. */
  markStoryAsPaired: (partnerDeviceId: string | null) => Promise<void>;
}

export function createPairingActions(context: SyncContext): PairingActions {
  const { services, store, runPairingChange } = context;
  return {
    createInvitation: (options = {}) => runPairingChange(() => createInvitation(context, options)),
    getInvitationCode: () => services.keyStore.getSecret('pairingCode'),
    joinPair: (text, options = {}) =>
      runPairingChange(() => acceptInvitation(context, text, options)),
    chooseStartDate: (source) => runPairingChange(() => chooseStartDate(context, source)),
    leavePair: () => runPairingChange(() => leavePair(context)),
    dismissNotice: () => store.pairing.updateValue((state) => ({ ...state, notice: null })),
    eraseStory: () => runPairingChange(() => eraseStory(context)),
    startNewStory: () => runPairingChange(() => startNewStory(context)),
    markStoryAsPaired: (partnerDeviceId) =>
      runPairingChange(() => markStoryAsPaired(context, partnerDeviceId)),
  };
}
