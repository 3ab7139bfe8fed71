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

export type PremiumPlan = z.infer<typeof premiumPlanSchema>;
export type VerifiedEntitlement = z.infer<typeof verifiedEntitlementSchema>;
