import { useEffect } from 'react';
import { useStore } from 'zustand';
import { SECOND_MS } from '../../../domain/durations';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useRuntime } from '../../../hooks/useRuntime';
import { IDLE_PLAYER_STATE } from '../../../runtime/media/voicePlayer';

/** Returns the player's state for `sourceId`, and stops it when the caller leaves the screen. */
export function usePlayback(sourceId: string, durationSec: number) {
  const { player } = useRuntime().media;
  const isVisible = useIsScreenVisible();
  const { status, positionMs, failure } = useStore(player, (state) =>
    state.sourceId === sourceId ? state : IDLE_PLAYER_STATE,
  );

  useEffect(() => {
    if (!isVisible) return;
    return () => {
      if (player.getState().sourceId === sourceId) player.stopPlayback();
    };
  }, [player, sourceId, isVisible]);

  const positionSec = Math.min(positionMs / SECOND_MS, durationSec);
  const hasStarted = status !== 'stopped' || positionMs > 0;
  const progress = hasStarted ? positionSec / durationSec : undefined;
  return { status, failure, hasStarted, positionSec, progress };
}
