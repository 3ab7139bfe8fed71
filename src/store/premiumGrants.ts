import { premiumGrantsSchema, type PremiumGrants } from '../domain/entitlement';
import type { PersistedValueDefinition } from './persistedValue';

export const premiumGrantsDefinition: PersistedValueDefinition<PremiumGrants> = {
  key: 'premium',
  schema: premiumGrantsSchema,
  defaultValue: { own: null, partner: null },
};
