import { observeInputs } from '../../async/subscriptions';
import { confirmGrant } from '../../domain/entitlement';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Observable } from '../../store/Observable';
import { selectIsPaired } from '../../store/selectors';
import type { PairConnection, SyncStatus } from '../../sync/syncStatus';
import type { RuntimeCore } from '../runtimeCore';

function getPartnerExpiresAt({ uid, pair }: PairConnection): number | null {
  const partnerUid = pair.memberIds.find((memberId) => memberId !== uid);
  return partnerUid === undefined ? null : (pair.premiumExpiresAt[partnerUid] ?? null);
}

/** Copies the partner's `premiumExpiresAt` from the pair document, and removes it on unpairing. */
export function startPartnerGrantUpdates(
  { services, store, time }: RuntimeCore,
  syncStatus: Observable<SyncStatus>,
): Unsubscribe {
  const { clock, logger } = services;

  function selectInputs() {
    const { connection } = syncStatus.getState();
    const isPaired = selectIsPaired(store);
    const expiresAt = isPaired && connection ? getPartnerExpiresAt(connection) : null;
    return {
      isKnown: !isPaired || connection !== null,
      expiresAt,
      hasExpired: expiresAt !== null && expiresAt <= clock.getNowMs(),
    };
  }

  function saveGrant(expiresAt: number | null): Promise<void> {
    return store.premium.updateValue((grants) => {
      const partner =
        expiresAt === null ? null : confirmGrant(grants.partner, expiresAt, clock.getNowMs());
      return partner === grants.partner ? grants : { ...grants, partner };
    });
  }

  return observeInputs(
    [syncStatus, store.pairing, time],
    selectInputs,
    ({ isKnown, expiresAt }) => {
      if (!isKnown) return;
      saveGrant(expiresAt).catch((error: unknown) =>
        logger.logError('Failed to save the partner grant', error),
      );
    },
  );
}
