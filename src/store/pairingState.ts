import { z } from 'zod';
import { pairIdSchema } from '../../contract/envelope';
import { deviceIdSchema } from '../domain/recordData';
import { recordVersionSchema } from '../domain/records';
import type { PersistedValueDefinition } from './persistedValue';

/** This device's part in one pair. A new pair always starts with a new membership. */
const membershipSchema = z.object({
  pairId: pairIdSchema,
  uid: z.string(),
  /** `null` until a server snapshot shows the second member. */
  partnerUid: z.string().nullable(),
  /** `null` on the joiner's device. */
  inviteExpiresAt: z.int().nullable(),
  /** The `syncedAt` values of the partner's latest stored documents, in ascending order. */
  cursor: z.array(z.number()),
  /** While true, the joiner neither merges nor uploads the `couple` record. */
  isStartDateUndecided: z.boolean(),
  /** The partner's `couple` record, held here while `isStartDateUndecided`. */
  partnerCouple: recordVersionSchema.nullable(),
});

/** A change that the user did not cause on this screen, stored until it is dismissed. */
const noticeSchema = z.enum(['paired', 'partnerUnpaired', 'inviteExpired', 'credentialsMissing']);

const pairingStateSchema = z.object({
  status: z.enum(['none', 'waiting', 'paired', 'unpaired']),
  /** The current partner's device or, after unpairing, the last partner's. */
  partnerDeviceId: deviceIdSchema.nullable(),
  /** Whether the rows may hold a partner's data. Only erasing the rows clears it. */
  wasPaired: z.boolean(),
  /** Present exactly while `status` is `waiting` or `paired`. */
  membership: membershipSchema.nullable(),
  notice: noticeSchema.nullable(),
});

export type Membership = z.infer<typeof membershipSchema>;
export type PairingNotice = z.infer<typeof noticeSchema>;
export type PairingState = z.infer<typeof pairingStateSchema>;

export const pairingStateDefinition: PersistedValueDefinition<PairingState> = {
  key: 'pairing',
  schema: pairingStateSchema,
  defaultValue: {
    status: 'none',
    partnerDeviceId: null,
    wasPaired: false,
    membership: null,
    notice: null,
  },
};
