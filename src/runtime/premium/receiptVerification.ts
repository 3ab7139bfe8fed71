import { createStore } from 'zustand/vanilla';
import { ServerError } from '../../../contract/ServerError';
import { createSerialQueue } from '../../async/serialQueue';
import { isExpiryConfirmed, isVerificationDue, type StoreStatus } from '../../domain/entitlement';
import type { Observable } from '../../store/Observable';
import { requireBackend } from '../../sync/requireBackend';
import type { RuntimeCore } from '../runtimeCore';

/** `pending` lasts from finding an unverified receipt until the server replies. */
export type VerificationState = 'idle' | 'pending' | 'refused';

export interface ReceiptVerification {
  state: Observable<VerificationState>;
  /** Sends the receipt if it is due and the device is online. Rejects when the request fails. */
  verifyIfDue: () => Promise<void>;
  /** Makes the receipt due, and lets its verification move the purchase from another device. */
  markAsRequestedByUser: () => void;
}

export function createReceiptVerification({ services, store }: RuntimeCore): ReceiptVerification {
  const { billing, clock, network } = services;
  const state = createStore<VerificationState>(() => 'idle');
  const runSerially = createSerialQueue();
  let refusedReceipt: string | null = null;
  let isRequestedByUser = false;

  async function findDueStatus(): Promise<StoreStatus | null> {
    const { own } = store.premium.getState();
    const storedStatus = own && !isExpiryConfirmed(own) ? own.storeStatus : null;
    const status = (await billing.getStatus()) ?? storedStatus;
    if (!status || status.receipt === refusedReceipt) return null;
    const isDue = isRequestedByUser || isVerificationDue(own, status, clock.getNowMs());
    return isDue ? { premium: status.premium, receipt: status.receipt } : null;
  }

  async function verifyStatus(storeStatus: StoreStatus): Promise<void> {
    const { purchaseApi } = await requireBackend(services);
    const isRefresh = store.premium.getState().own !== null && !isRequestedByUser;
    const entitlement = await purchaseApi.verifyPurchase(storeStatus.receipt, { isRefresh });
    const own = { ...entitlement, storeStatus, confirmedAt: clock.getNowMs() };
    await store.premium.updateValue((grants) => ({ ...grants, own }));
    if (!isRefresh) isRequestedByUser = false;
    state.setState('idle');
  }

  async function recordRefusal(receipt: string): Promise<void> {
    await store.premium.updateValue((grants) =>
      grants.own?.storeStatus.receipt === receipt ? { ...grants, own: null } : grants,
    );
    refusedReceipt = receipt;
    state.setState('refused');
  }

  async function verifyIfDue(): Promise<void> {
    const status = await findDueStatus();
    if (!status) {
      if (state.getState() === 'pending') state.setState('idle');
      return;
    }
    state.setState('pending');
    if (!(await network.isOnline())) return;
    try {
      await verifyStatus(status);
    } catch (error) {
      if (!(error instanceof ServerError && error.code === 'invalid-argument')) throw error;
      await recordRefusal(status.receipt);
    }
  }

  return {
    state,
    verifyIfDue: () => runSerially(verifyIfDue),
    markAsRequestedByUser() {
      isRequestedByUser = true;
      refusedReceipt = null;
      state.setState('pending');
    },
  };
}
