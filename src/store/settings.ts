import { z } from 'zod';
import { COUNTER_UNITS } from '../domain/counter';
import { LANGUAGES } from '../domain/languages';
import { nameSchema } from '../domain/text';
import type { PersistedValueDefinition } from './persistedValue';

/** Preferences that are not synced. A missing or invalid field takes its default. */
const settingsSchema = z.object({
  counterUnit: z.enum(COUNTER_UNITS).catch('days'),
  /** `null` follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  themeId: z.int().nonnegative().catch(0),
  /** What this user calls the partner. When empty, the partner's own profile name applies. */
  partnerNickname: nameSchema.catch(''),
  areRemindersEnabled: z.boolean().catch(false),
  isReminderPromptDismissed: z.boolean().catch(false),
  hasRequestedNotificationPermission: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsDefinition: PersistedValueDefinition<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  defaultValue: settingsSchema.parse({}),
};
