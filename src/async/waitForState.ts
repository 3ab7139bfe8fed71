import type { Unsubscribe } from '../services/Unsubscribe';
import { withTimeout } from './withTimeout';

interface StateSource<State> {
  getState: () => State;
  subscribe: (listener: () => void) => Unsubscribe;
}

/** Resolves with the first state that satisfies `predicate`. Rejects like `withTimeout`. */
export function waitForState<State>(
  source: StateSource<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<State> {
  let unsubscribe: Unsubscribe | undefined;
  const matchingState = new Promise<State>((resolve) => {
    function checkState(): void {
      const state = source.getState();
      if (predicate(state)) resolve(state);
    }
    unsubscribe = source.subscribe(checkState);
    checkState();
  });
  return withTimeout(matchingState, timeoutMs).finally(unsubscribe);
}
