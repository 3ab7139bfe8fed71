import type { PremiumPlan } from '../../../contract/entitlement';
import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import type { Offering, PurchaseOutcome } from '../../services/Billing';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Observable } from '../../store/Observable';
import type { SyncStatus } from '../../sync/syncStatus';
import type { RuntimeCore } from '../runtimeCore';
import { startPartnerGrantUpdates } from './partnerGrant';
import { createReceiptVerification, type VerificationState } from './receiptVerification';

export type RestoreOutcome = 'restored' | 'expired' | 'notFound';

export interface Premium {
  verification: Observable<VerificationState>;
  /** Keeps `store.premium` equal to what the server reports for both partners. */
  startPremium: () => Unsubscribe;
  /** Empty when purchases are unavailable. */
  listOfferings: () => Promise<Offering[]>;
  /** Resolves after the first verification attempt. A failed one is retried and stays `pending`. */
  purchasePlan: (plan: PremiumPlan) => Promise<PurchaseOutcome>;
  /** Resolves after the first verification attempt, as `purchasePlan` does. */
  restorePurchase: () => Promise<RestoreOutcome>;
  /** Makes one verification attempt now, if one is due. */
  retryVerification: () => Promise<void>;
}

export function createPremium(core: RuntimeCore, syncStatus: Observable<SyncStatus>): Premium {
  const { services, store, time } = core;
  const { billing, clock, lifecycle, network } = services;
  const { state, verifyIfDue, markAsRequestedByUser } = createReceiptVerification(core);
  const verificationTask = createRetryingTask(services, 'verify the receipt', verifyIfDue);

  function retryVerification(): Promise<void> {
    return verifyIfDue().catch(verificationTask.requestRun);
  }

  function verifyNewReceipt(): Promise<void> {
    markAsRequestedByUser();
    return retryVerification();
  }

  function hasOwnGrantExpired(): boolean {
    const { own } = store.premium.getState();
    return own !== null && own.expiresAt <= clock.getNowMs();
  }

  return {
    verification: state,
    retryVerification,
    // Without a backend, no receipt could be verified.
    listOfferings: async () => (services.loadBackend ? billing.listOfferings() : []),

    startPremium: () =>
      combineUnsubscribes([
        startPartnerGrantUpdates(core, syncStatus),
        observeInputs([time, store.premium], hasOwnGrantExpired, verificationTask.requestRun),
        billing.subscribeToStatus(verificationTask.requestRun),
        lifecycle.subscribeToForeground((isForeground) => {
          if (isForeground) verificationTask.requestRun();
        }),
        network.subscribeToOnline((isOnline) => {
          if (isOnline) verificationTask.requestRun();
        }),
        verificationTask.stopTask,
      ]),

    async purchasePlan(plan) {
      const outcome = await billing.purchasePlan(plan);
      if (outcome === 'purchased') await verifyNewReceipt();
      return outcome;
    },

    async restorePurchase() {
      const entitlement = await billing.restoreEntitlement();
      if (!entitlement) return 'notFound';
      await verifyNewReceipt();
      return entitlement.premium ? 'restored' : 'expired';
    },
  };
}
