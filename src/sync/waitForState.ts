import type { Unsubscribe } from '../services/Unsubscribe';
import type { Observable } from '../store/Observable';
import { withTimeout } from './withTimeout';

/** Resolves with the first state that satisfies `predicate`. Rejects like `withTimeout`. */
export function waitForState<State>(
  observable: Pick<Observable<State>, 'getState' | 'subscribe'>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<State> {
  let unsubscribe: Unsubscribe | undefined;
  const matchingState = new Promise<State>((resolve) => {
    function checkState(state: State): void {
      if (predicate(state)) resolve(state);
    }
    unsubscribe = observable.subscribe(checkState);
    checkState(observable.getState());
  });
  return withTimeout(matchingState, timeoutMs).finally(unsubscribe);
}
