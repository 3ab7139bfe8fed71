import { z } from 'zod';

export const premiumPlanSchema = z.enum(['monthly', 'lifetime']);

/** The `expiresAt` of a lifetime purchase. */
export const LIFETIME_EXPIRES_AT = Number.MAX_SAFE_INTEGER;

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
