import { useStore } from 'zustand';
import { getMediaState, type MediaState } from '../../domain/expiry';
import type { Ephemeral } from '../../domain/records';
import { useRuntime } from '../../hooks/useRuntime';

export function useMediaState({ data }: Ephemeral): MediaState {
  return useStore(useRuntime().time, ({ now }) => getMediaState(data, now.toMillis()));
}
