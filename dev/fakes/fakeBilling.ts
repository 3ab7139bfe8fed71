import { z } from 'zod';
import {
  LIFETIME_EXPIRES_AT,
  premiumPlanSchema,
  type PremiumPlan,
} from '../../contract/entitlement';
import { DAY_MS, SECOND_MS } from '../../src/domain/durations';
import type { Billing, StoreEntitlement } from '../../src/services/Billing';
import type { Services } from '../../src/services/Services';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import { createId } from '../../src/store/createId';
import { createPersistedValue } from '../../src/store/persistedValue';
import { encodeFakeReceipt } from './fakeReceipt';

const TRIAL_DAY_COUNT = 7;
const BILLING_PERIOD_MS = 30 * DAY_MS;
const SLOW_REPLY_MS = 5 * SECOND_MS;

/**
 * Selecting `expired` ends the current purchase. With `restorable`, the store account has a lifetime
 * purchase that was made on another device.
 */
export const BILLING_SCENARIOS = [
  'available',
  'cancelled',
  'refused',
  'slow',
  'expired',
  'restorable',
  'unavailable',
  'unreachable',
] as const;

export type BillingScenario = (typeof BILLING_SCENARIOS)[number];

export interface FakeBillingSettings {
  billingScenario: BillingScenario;
  /** Devices with the same id share one purchase. `null` gives the device its own account. */
  storeAccountId: string | null;
}

const purchaseSchema = z.object({
  purchaseId: z.string(),
  plan: premiumPlanSchema,
  purchasedAt: z.int(),
  trialEnds: z.int().nullable(),
  isExpired: z.boolean(),
});

type Purchase = z.infer<typeof purchaseSchema>;

/** A monthly plan renews whenever the clock passes the end of a period. */
function getExpiresAt(
  { plan, purchasedAt, trialEnds, isExpired }: Purchase,
  nowMs: number,
): number {
  if (isExpired) return purchasedAt - DAY_MS;
  if (plan === 'lifetime') return LIFETIME_EXPIRES_AT;
  const firstPaymentAt = trialEnds ?? purchasedAt;
  const paymentCount = Math.floor((nowMs - firstPaymentAt) / BILLING_PERIOD_MS) + 1;
  return firstPaymentAt + paymentCount * BILLING_PERIOD_MS;
}

function buildEntitlement(purchase: Purchase, nowMs: number): StoreEntitlement {
  const { purchaseId, plan, trialEnds } = purchase;
  const expiresAt = getExpiresAt(purchase, nowMs);
  const receipt = encodeFakeReceipt({ purchaseId, plan, expiresAt, trialEnds });
  return { premium: nowMs < expiresAt, plan, trialEnds, receipt };
}

export function createFakeBilling(
  services: Pick<Services, 'clock' | 'logger' | 'random' | 'storage'>,
  settings: {
    getState: () => FakeBillingSettings;
    subscribe: (listener: () => void) => Unsubscribe;
  },
): Billing {
  const { clock, logger, random } = services;
  const purchase = createPersistedValue(services, {
    key: 'dev:purchase',
    schema: purchaseSchema.nullable(),
    defaultValue: null,
  });
  let scenario = settings.getState().billingScenario;

  settings.subscribe(() => {
    const previousScenario = scenario;
    scenario = settings.getState().billingScenario;
    if (scenario !== 'expired' || previousScenario === 'expired') return;
    purchase
      .updateValue((value) => value && { ...value, isExpired: true })
      .catch((error: unknown) => logger.logError('Failed to expire the fake purchase', error));
  });

  async function connectToStore(): Promise<void> {
    if (scenario === 'unreachable') throw new Error('billingScenario is "unreachable"');
    if (scenario === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_REPLY_MS));
    await purchase.loadValue();
  }

  function savePurchase(plan: PremiumPlan): Promise<void> {
    const nowMs = clock.getNowMs();
    return purchase.updateValue((previous) => ({
      purchaseId: previous?.purchaseId ?? settings.getState().storeAccountId ?? createId(random),
      plan,
      purchasedAt: nowMs,
      trialEnds: plan === 'monthly' && !previous ? nowMs + TRIAL_DAY_COUNT * DAY_MS : null,
      isExpired: false,
    }));
  }

  async function getStatus(): Promise<StoreEntitlement | null> {
    await purchase.loadValue();
    const value = purchase.getState();
    return value && buildEntitlement(value, clock.getNowMs());
  }

  return {
    getStatus,
    subscribeToStatus: purchase.subscribe,

    async listOfferings() {
      await connectToStore();
      if (scenario === 'unavailable') return [];
      const trialDayCount = purchase.getState() ? 0 : TRIAL_DAY_COUNT;
      return [
        { plan: 'monthly', priceText: '$2.99', trialDayCount },
        { plan: 'lifetime', priceText: '$24.99', trialDayCount: 0 },
      ];
    },

    async purchasePlan(plan) {
      await connectToStore();
      if (scenario === 'cancelled' || scenario === 'refused') return scenario;
      await savePurchase(plan);
      return 'purchased';
    },

    async restoreEntitlement() {
      await connectToStore();
      if (scenario === 'restorable' && !purchase.getState()) await savePurchase('lifetime');
      return getStatus();
    },
  };
}
