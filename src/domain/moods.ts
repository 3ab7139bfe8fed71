import type { CalendarDate } from './calendarDate';
import { CRAVINGS, MOODS, type Craving, type Mood, type RecordData } from './recordData';

export const MOOD_FIELDS = ['mood', 'craving'] as const;
export const VALUES_BY_MOOD_FIELD = { mood: MOODS, craving: CRAVINGS };

export type MoodField = (typeof MOOD_FIELDS)[number];
export type MoodValue = Mood | Craving;
export type MoodFields = Pick<RecordData<'dailyMood'>, MoodField>;

export interface MoodMatch {
  date: CalendarDate;
  field: MoodField;
  value: MoodValue;
}

export const EMOJI_BY_MOOD_VALUE: Record<MoodValue, string> = {
  happy: '😊',
  loved: '🥰',
  excited: '🤩',
  calm: '😌',
  playful: '😜',
  grateful: '🙏',
  missingYou: '🥺',
  tired: '😴',
  stressed: '😣',
  sad: '😢',
  grumpy: '😤',
  unwell: '🤒',
  pizza: '🍕',
  sushi: '🍣',
  noodles: '🍜',
  burger: '🍔',
  tacos: '🌮',
  dumplings: '🥟',
  pasta: '🍝',
  salad: '🥗',
  chocolate: '🍫',
  iceCream: '🍦',
  cake: '🍰',
  coffee: '☕',
};

/** Lists the fields in which both partners chose the same value for the same date. */
export function listMoodMatches(
  own: RecordData<'dailyMood'> | undefined,
  partner: RecordData<'dailyMood'> | undefined,
): MoodMatch[] {
  if (!own || own.date !== partner?.date) return [];
  return MOOD_FIELDS.flatMap((field) => {
    const value = own[field];
    return value !== null && value === partner[field] ? [{ date: own.date, field, value }] : [];
  });
}
