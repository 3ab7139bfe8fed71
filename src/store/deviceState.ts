import { z } from 'zod';
import { deviceIdSchema } from '../domain/recordData';
import type { PersistedValueDefinition } from './persistedValue';

const deviceStateSchema = z.object({
  /** `null` until the store is first opened. */
  deviceId: deviceIdSchema.nullable(),
  /** The ids of this user's earlier devices. */
  formerDeviceIds: z.array(deviceIdSchema),
});

export type DeviceState = z.infer<typeof deviceStateSchema>;

export const deviceStateDefinition: PersistedValueDefinition<DeviceState> = {
  key: 'device',
  schema: deviceStateSchema,
  defaultValue: { deviceId: null, formerDeviceIds: [] },
};
