import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 30;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 120;
const MAX_FIELD_BYTES = 5000;

/** The messages of the text schemas' issues. A form maps each one to translated text. */
export type TextErrorCode = 'required' | 'tooLong' | 'tooLarge';

/** Composes accents, replaces line breaks and tabs with a space, and trims invisible padding. */
function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/\u200B/g, '')
    .replace(/[\r\n\t]+/g, ' ')
    .trim();
}

/** Counts user-perceived characters, as the length limits do. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeText(text));
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function findTextError(text: string, minLength: 0 | 1, maxLength: number): TextErrorCode | null {
  if (text.length < minLength) return 'required';
  // A character has at least one code unit, so short text needs no segmentation.
  if (text.length <= maxLength) return null;
  if (countGraphemes(text.slice(0, MAX_FIELD_BYTES)) > maxLength) return 'tooLong';
  return countUtf8Bytes(text) > MAX_FIELD_BYTES ? 'tooLarge' : null;
}

function createTextSchema(minLength: 0 | 1, maxLength: number) {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const errorCode = findTextError(text, minLength, maxLength);
      if (errorCode) context.addIssue({ code: 'custom', message: errorCode });
    });
}

export const nameSchema = createTextSchema(0, MAX_NAME_LENGTH);
export const titleSchema = createTextSchema(1, MAX_TITLE_LENGTH);
export const noteSchema = createTextSchema(0, MAX_NOTE_LENGTH);
export const emojiSchema = createTextSchema(1, 1);
