import { z } from 'zod';
import { verifiedEntitlementSchema } from '../../contract/entitlement';
import { DAY_MS } from './durations';

const OFFLINE_GRACE_PERIOD_MS = 3 * DAY_MS;

const grantSchema = z.object({
  expiresAt: z.int(),
  /** The device time at which `expiresAt` was last known to be current. */
  confirmedAt: z.int(),
});

/** What the server has said about Premium, for this device and for the partner. */
export const premiumGrantsSchema = z.object({
  own: verifiedEntitlementSchema.extend(grantSchema.shape).nullable(),
  partner: grantSchema.nullable(),
});

type Grant = z.infer<typeof grantSchema>;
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

/** Until an expiry is confirmed, the subscription may have renewed, so a grace period applies. */
function isGrantActive({ expiresAt, confirmedAt }: Grant, nowMs: number): boolean {
  const isExpiryConfirmed = confirmedAt >= expiresAt;
  return nowMs < expiresAt + (isExpiryConfirmed ? 0 : OFFLINE_GRACE_PERIOD_MS);
}
