import { z } from 'zod';

export const MAX_CIPHERTEXT_LENGTH = 16_384;
const NONCE_LENGTH = 32;

/** The SHA-256 hash of the pair key, in hexadecimal. */
export const pairIdSchema = z.string().regex(/^[0-9a-f]{64}$/);

export const recordIdSchema = z.guid();

/** One encrypted record version, as the server stores it. Binary fields are base64. */
export const envelopeSchema = z.object({
  id: recordIdSchema,
  pairId: pairIdSchema,
  ciphertext: z.string().max(MAX_CIPHERTEXT_LENGTH),
  nonce: z.string().length(NONCE_LENGTH),
  updatedAt: z.int().nonnegative(),
});

export type Envelope = z.infer<typeof envelopeSchema>;
