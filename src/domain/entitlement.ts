import { z } from 'zod';
import { verifiedEntitlementSchema } from '../../contract/entitlement';
import { DAY_MS } from './durations';

const OFFLINE_GRACE_PERIOD_MS = 3 * DAY_MS;

const grantSchema = z.object({
  expiresAt: z.int(),
  /** The device time at which `expiresAt` was last known to be current. */
  confirmedAt: z.int(),
});

/** The part of the store's entitlement whose change requires a new verification. */
const storeStatusSchema = z.object({ premium: z.boolean(), receipt: z.string() });

const ownGrantSchema = verifiedEntitlementSchema.extend({
  ...grantSchema.shape,
  storeStatus: storeStatusSchema,
});

/** What the server has said about Premium, for this device and for the partner. */
export const premiumGrantsSchema = z.object({
  own: ownGrantSchema.nullable(),
  partner: grantSchema.nullable(),
});

type Grant = z.infer<typeof grantSchema>;
export type StoreStatus = z.infer<typeof storeStatusSchema>;
export type OwnGrant = z.infer<typeof ownGrantSchema>;
export type PremiumGrants = z.infer<typeof premiumGrantsSchema>;
export type PremiumSource = 'own' | 'partner';

/** Returns whose purchase unlocks Premium on this device, or `null` when it is locked. */
export function getPremiumSource(
  { own, partner }: PremiumGrants,
  nowMs: number,
): PremiumSource | null {
  if (own && isGrantActive(own, nowMs)) return 'own';
  if (partner && isGrantActive(partner, nowMs)) return 'partner';
  return null;
}

/**
 * Whether the server has yet to see `status`, or to confirm an expiry that has passed. A late
 * renewal may leave the receipt unchanged, so an expiry that the store contradicts is due too.
 */
export function isVerificationDue(
  own: OwnGrant | null,
  status: StoreStatus,
  nowMs: number,
): boolean {
  if (own?.storeStatus.receipt !== status.receipt) return true;
  if (own.storeStatus.premium !== status.premium) return true;
  return nowMs >= own.expiresAt && (status.premium || !isExpiryConfirmed(own));
}

/** Records that the server reports `expiresAt` at `nowMs`. Returns `previous` if it is equivalent. */
export function confirmGrant(previous: Grant | null, expiresAt: number, nowMs: number): Grant {
  const grant = { expiresAt, confirmedAt: nowMs };
  const isEquivalent =
    previous?.expiresAt === expiresAt && isExpiryConfirmed(previous) === isExpiryConfirmed(grant);
  return isEquivalent ? previous : grant;
}

export function isExpiryConfirmed({ expiresAt, confirmedAt }: Grant): boolean {
  return confirmedAt >= expiresAt;
}

/** Until an expiry is confirmed, the subscription may have renewed, so a grace period applies. */
function isGrantActive(grant: Grant, nowMs: number): boolean {
  return nowMs < grant.expiresAt + (isExpiryConfirmed(grant) ? 0 : OFFLINE_GRACE_PERIOD_MS);
}
