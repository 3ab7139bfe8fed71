import { z } from 'zod';
import { deviceIdSchema } from '../domain/recordData';
import type { PersistedValueDefinition } from './persistedValue';

const pairingStateSchema = z.object({
  status: z.enum(['none', 'waiting', 'paired', 'unpaired']),
  partnerDeviceId: deviceIdSchema.nullable(),
});

export type PairingState = z.infer<typeof pairingStateSchema>;

export const pairingStateDefinition: PersistedValueDefinition<PairingState> = {
  key: 'pairing',
  schema: pairingStateSchema,
  defaultValue: { status: 'none', partnerDeviceId: null },
};
