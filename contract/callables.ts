import { z } from 'zod';
import { verifiedEntitlementSchema } from './entitlement';
import { pairIdSchema } from './envelope';
import { outgoingEventSchema } from './events';
import { MAX_BLOB_BYTES, MAX_BLOB_TTL_MS, MAX_RECEIPT_LENGTH } from './limits';

export const FUNCTIONS_REGION = 'us-central1';

const MAX_BLOB_BASE64_LENGTH = Math.ceil(MAX_BLOB_BYTES / 3) * 4;

const emptySchema = z.object({});
const pairSelectorSchema = z.object({ pairId: pairIdSchema });
const blobSelectorSchema = z.object({ blobRef: z.string().regex(/^[0-9a-f]{64}$/) });
const blobContentSchema = z.object({ base64: z.base64().min(1).max(MAX_BLOB_BASE64_LENGTH) });

const schemas = {
  createPair: {
    request: pairSelectorSchema,
    reply: z.object({ customToken: z.string(), inviteExpiresAt: z.int() }),
  },
  joinPair: { request: pairSelectorSchema, reply: z.object({ customToken: z.string() }) },
  deletePair: { request: pairSelectorSchema, reply: emptySchema },
  verifyPurchase: {
    request: z.object({
      receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
      /** A refresh never takes the purchase from another uid, and reports it as ended instead. */
      isRefresh: z.boolean().optional(),
    }),
    reply: verifiedEntitlementSchema,
  },
  sendEvent: {
    request: pairSelectorSchema.extend({ event: outgoingEventSchema }),
    reply: emptySchema,
  },
  putBlob: {
    request: blobContentSchema.extend({ ttlMs: z.int().positive().max(MAX_BLOB_TTL_MS) }),
    reply: blobSelectorSchema,
  },
  getBlob: { request: blobSelectorSchema, reply: blobContentSchema },
  startBlobExpiry: { request: blobSelectorSchema, reply: z.object({ expiresAt: z.int() }) },
  deleteBlob: { request: blobSelectorSchema, reply: emptySchema },
};

type Schemas = typeof schemas;
export type CallableName = keyof Schemas;
export type CallableRequest<Name extends CallableName> = z.infer<Schemas[Name]['request']>;
export type CallableReply<Name extends CallableName> = z.infer<Schemas[Name]['reply']>;

/** The mapped type lets generic code look up a schema by `Name` without a cast. */
export const CALLABLE_SCHEMAS: {
  [Name in CallableName]: {
    request: z.ZodType<CallableRequest<Name>>;
    reply: z.ZodType<CallableReply<Name>>;
  };
} = schemas;
