import { recordDataSchemas, type RecordData } from './recordData';

/** A `tap` is a nudge without text. */
export type NudgeVariant = 'tap' | 'note' | 'heartRain';

/** What the sender of a nudge enters. */
export const nudgeFieldsSchema = recordDataSchemas.nudge.pick({ text: true });

export function getNudgeVariant({ kind, text }: RecordData<'nudge'>): NudgeVariant {
  return kind === 'note' && text === '' ? 'tap' : kind;
}
