import { z } from 'zod';
import { RENEWAL_GRACE_PERIOD_MS } from './limits';

export const premiumPlanSchema = z.enum(['monthly', 'lifetime']);

/** The `expiresAt` of a lifetime purchase. */
export const LIFETIME_EXPIRES_AT = Number.MAX_SAFE_INTEGER;

/** The `expiresAt` of a purchase that has ended. No setting of a device's clock precedes it. */
export const ENDED_EXPIRES_AT = 0;

/** A purchase that the server has verified. Times are epoch milliseconds. */
export const verifiedEntitlementSchema = z.object({
  plan: premiumPlanSchema,
  expiresAt: z.int(),
  trialEnds: z.int().nullable(),
});

/** The document `entitlements/{uid}`. `purchaseId` is constant across renewals and restores. */
export const verifiedPurchaseSchema = verifiedEntitlementSchema.extend({
  purchaseId: z.string().min(1),
});

export type PremiumPlan = z.infer<typeof premiumPlanSchema>;
export type VerifiedEntitlement = z.infer<typeof verifiedEntitlementSchema>;
export type VerifiedPurchase = z.infer<typeof verifiedPurchaseSchema>;

/** Returns the owner's entry in a pair's `premiumExpiresAt`. */
export function getPairExpiresAt({ expiresAt }: VerifiedEntitlement): number {
  return Math.min(expiresAt + RENEWAL_GRACE_PERIOD_MS, LIFETIME_EXPIRES_AT);
}

/** Replaces an `expiresAt` that has passed with `ENDED_EXPIRES_AT`. */
export function normalizeExpiry(purchase: VerifiedPurchase, nowMs: number): VerifiedPurchase {
  return purchase.expiresAt > nowMs ? purchase : { ...purchase, expiresAt: ENDED_EXPIRES_AT };
}
