import { z } from 'zod';

const firebaseSettingsSchema = z.object({
  apiKey: z.string().min(1),
  appId: z.string().min(1),
  projectId: z.string().regex(/^[a-z][a-z0-9-]+$/),
});

export type FirebaseSettings = z.infer<typeof firebaseSettingsSchema>;

/** Reads `firebase` from the app config's `extra`. Returns `null` unless every setting is valid. */
export function parseFirebaseSettings(extra: unknown): FirebaseSettings | null {
  return z.object({ firebase: firebaseSettingsSchema }).safeParse(extra).data?.firebase ?? null;
}
