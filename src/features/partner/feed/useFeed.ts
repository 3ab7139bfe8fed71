import { useMemo } from 'react';
import { buildFeed, type FeedItem } from '../../../domain/feed';
import type { Nudge } from '../../../domain/records';
import { useRecords } from '../../../hooks/useAppStore';
import { useRuntime } from '../../../hooks/useRuntime';
import { useNow } from '../../../hooks/useTime';
import { isUnsentNote } from '../../../sync/expirySweep';

export function useFeed(): FeedItem[] {
  const { store } = useRuntime();
  const nudges = useRecords('nudge');
  const flowers = useRecords('flower');
  const media = useRecords('ephemeral');
  const nowMs = useNow().toMillis();
  return useMemo(() => {
    const isUnsent = (nudge: Nudge) => isUnsentNote(store, nudge, nowMs);
    return buildFeed({ nudges, flowers, media, isUnsent }, nowMs);
  }, [store, nudges, flowers, media, nowMs]);
}
