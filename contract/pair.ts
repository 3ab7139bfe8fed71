import { z } from 'zod';

/** The fields of `pairs/{pairId}` that a client reads. */
export const pairDocumentSchema = z.object({
  /** Empty while the pair is being deleted. */
  memberIds: z.array(z.string()),
  /** Epoch milliseconds by uid. */
  premiumExpiresAt: z.record(z.string(), z.int()),
});

export type PairDocument = z.infer<typeof pairDocumentSchema>;
