import { LIFETIME_EXPIRES_AT } from '../../contract/entitlement';
import type { OwnGrant } from '../../src/domain/entitlement';
import type { AppStore } from '../../src/store/appStore';

export function buildOwnGrant(fields: Partial<OwnGrant> = {}): OwnGrant {
  return {
    plan: 'lifetime',
    expiresAt: LIFETIME_EXPIRES_AT,
    trialEnds: null,
    confirmedAt: 0,
    storeStatus: { premium: true, receipt: 'receipt' },
    ...fields,
  };
}

/** Stores a verified purchase without a server. `{ expiresAt: 0 }` gives an expired one. */
export function grantPremium(store: AppStore, fields: Partial<OwnGrant> = {}) {
  return store.premium.updateValue((grants) => ({ ...grants, own: buildOwnGrant(fields) }));
}
