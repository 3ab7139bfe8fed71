import type { RecordData } from '../../domain/recordData';

/** A snap or a voice note in plaintext. */
export interface MediaContent extends Pick<
  RecordData<'ephemeral'>,
  'kind' | 'mimeType' | 'durationSec' | 'waveform'
> {
  bytes: Uint8Array;
}
