import { z } from 'zod';
import { emojiSchema, nameSchema, noteSchema, titleSchema } from './text';
import { MAX_LEVEL } from './waveform';

export const PLAN_KINDS = ['plan', 'reunion'] as const;
export const FLOWER_TYPES = ['rose', 'tulip', 'daisy', 'lily', 'sunflower', 'orchid'] as const;
export const MOODS = [
  'happy',
  'loved',
  'excited',
  'calm',
  'playful',
  'grateful',
  'missingYou',
  'tired',
  'stressed',
  'sad',
  'grumpy',
  'unwell',
] as const;
export const CRAVINGS = [
  'pizza',
  'sushi',
  'noodles',
  'burger',
  'tacos',
  'dumplings',
  'pasta',
  'salad',
  'chocolate',
  'iceCream',
  'cake',
  'coffee',
] as const;
export const MAX_VOICE_DURATION_SEC = 15;

/** The years 1900 to 2999. Date arithmetic on them never leaves the four-digit years. */
const SUPPORTED_YEAR_PATTERN = /^(19|2\d)\d\d-/;
export const MAX_TIMESTAMP = Date.UTC(3000, 0, 1);

export const deviceIdSchema = z.guid();
const dateSchema = z.iso.date().regex(SUPPORTED_YEAR_PATTERN);
/** Epoch milliseconds. */
const timestampSchema = z.int().min(0).max(MAX_TIMESTAMP);

/** The content of each record type. */
export const recordDataSchemas = {
  couple: z.object({ startDate: dateSchema, includesToday: z.boolean() }),
  profile: z.object({
    name: nameSchema,
    timeZone: z.string(),
    /** A partner's replacement device reads these to recognise its user's records. */
    formerPartnerDeviceIds: z.array(deviceIdSchema),
  }),
  moment: z.object({
    title: titleSchema,
    date: dateSchema,
    emoji: emojiSchema,
    createdBy: deviceIdSchema,
  }),
  plan: z.object({
    kind: z.enum(PLAN_KINDS),
    title: titleSchema,
    at: z.iso.datetime({ offset: true }).regex(SUPPORTED_YEAR_PATTERN),
    tz: z.string(),
    emoji: emojiSchema,
    shared: z.boolean(),
    ownerDeviceId: deviceIdSchema,
    createdAt: timestampSchema,
  }),
  nudge: z.object({
    from: deviceIdSchema,
    kind: z.enum(['note', 'heartRain']),
    text: noteSchema,
    sentAt: timestampSchema,
    expiresAt: timestampSchema,
    kept: z.boolean(),
  }),
  flower: z.object({
    from: deviceIdSchema,
    type: z.enum(FLOWER_TYPES),
    note: noteSchema,
    sentAt: timestampSchema,
  }),
  dailyMood: z.object({
    /** The author's local date. */
    date: dateSchema,
    deviceId: deviceIdSchema,
    mood: z.enum(MOODS).nullable(),
    craving: z.enum(CRAVINGS).nullable(),
  }),
  ephemeral: z.object({
    from: deviceIdSchema,
    kind: z.enum(['photo', 'voice']),
    mimeType: z.string(),
    blobRef: z.string(),
    /** The base64 key of the blob. Empty once the media is kept, or has expired after opening. */
    blobKey: z.string(),
    /** 0 for a photo. */
    durationSec: z.number().min(0).max(MAX_VOICE_DURATION_SEC),
    /** The levels of a voice note, at equal intervals. */
    waveform: z.array(z.int().min(0).max(MAX_LEVEL)).optional(),
    sentAt: timestampSchema,
    openedAt: timestampSchema.nullable(),
    /** `null` until the media is opened. */
    expiresAt: timestampSchema.nullable(),
    kept: z.boolean(),
  }),
};

export type RecordType = keyof typeof recordDataSchemas;
export type RecordData<Type extends RecordType> = z.infer<(typeof recordDataSchemas)[Type]>;

export type CoupleData = RecordData<'couple'>;
export type PlanKind = (typeof PLAN_KINDS)[number];
export type FlowerType = (typeof FLOWER_TYPES)[number];
export type Mood = (typeof MOODS)[number];
export type Craving = (typeof CRAVINGS)[number];

export function isRecordType(type: string): type is RecordType {
  return Object.hasOwn(recordDataSchemas, type);
}
