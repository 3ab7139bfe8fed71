import type { z } from 'zod';

/** Returns `null` when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
