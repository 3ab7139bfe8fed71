import type { Activity, ActivityKind } from '../../domain/activity';
import { getMediaState, isNoteExpired } from '../../domain/expiry';
import { getNudgeVariant } from '../../domain/nudges';
import type { PairEvent } from '../../services/PushGateway';
import type { AppStore } from '../../store/appStore';
import { selectMoodMatches } from '../../store/moodSelectors';
import type { SyncClient } from '../../sync/syncClient';
import type { RuntimeCore } from '../runtimeCore';

function findSentKind({ records }: AppStore, id: string, nowMs: number): ActivityKind | null {
  const nudge = records.getRecord('nudge', id);
  if (nudge) return isNoteExpired(nudge.data, nowMs) ? null : getNudgeVariant(nudge.data);
  const media = records.getRecord('ephemeral', id);
  if (media) return getMediaState(media.data, nowMs) === 'sent' ? media.data.kind : null;
  return records.getRecord('flower', id) ? 'flower' : null;
}

function findKeptKind({ records }: AppStore, id: string): ActivityKind | null {
  if (records.getRecord('nudge', id)?.data.kept) return 'noteKept';
  const media = records.getRecord('ephemeral', id);
  return media?.data.kept ? `${media.data.kind}Kept` : null;
}

/** The event's id is opaque, so it is compared with the flag of each match on the record's date. */
async function resolveMatchEvent(
  store: AppStore,
  sync: SyncClient,
  { id, recordId }: PairEvent,
): Promise<Activity | null> {
  const date = store.records.getRecord('dailyMood', recordId)?.data.date;
  if (date === undefined) return null;
  for (const match of selectMoodMatches(store, date)) {
    if ((await sync.getMatchFlag(match)) !== id) continue;
    const { field, value } = match;
    return { kind: `${field}Match`, recordId, celebration: { kind: 'match', field, value } };
  }
  return null;
}

/** Returns `null` while the store holds no decrypted, unexpired record that confirms `event`. */
export async function resolveEvent(
  { services, store }: RuntimeCore,
  sync: SyncClient,
  event: PairEvent,
): Promise<Activity | null> {
  if (event.kind === 'match') return resolveMatchEvent(store, sync, event);
  const { recordId } = event;
  const kind =
    event.kind === 'kept'
      ? findKeptKind(store, recordId)
      : findSentKind(store, recordId, services.clock.getNowMs());
  if (kind === null) return null;
  return kind === 'heartRain' ? { kind, recordId, celebration: { kind } } : { kind, recordId };
}
