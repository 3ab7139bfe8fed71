import { useStore } from 'zustand';
import { useAction, type Action } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import type { PairingState } from '../../store/pairingState';

export function usePairingState<Value>(selectValue: (state: PairingState) => Value): Value {
  return useStore(useRuntime().store.pairing, selectValue);
}

export function useIsStartDateUndecided(): boolean {
  return usePairingState(({ membership }) => membership?.isStartDateUndecided ?? false);
}

/** Dismissing the `paired` notice is the one time after pairing that permission is requested. */
export function useDismissNotice(onDismissed?: () => void): Action<void> {
  const { store, sync, reminders } = useRuntime();

  async function dismissNotice(): Promise<void> {
    const { notice } = store.pairing.getState();
    await sync.pairing.dismissNotice();
    if (notice === 'paired') void reminders.requestPermissionOnce();
  }

  return useAction(dismissNotice, { onSuccess: onDismissed });
}
