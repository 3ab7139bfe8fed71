import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../services/Unsubscribe';

interface Subscribable {
  subscribe: (listener: () => void) => Unsubscribe;
}

export function combineUnsubscribes(unsubscribes: readonly Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/**
 * Calls `listener` now, and again whenever a change in one of `sources` makes `selectInputs` return
 * a shallowly different value.
 */
export function observeInputs<Inputs>(
  sources: readonly Subscribable[],
  selectInputs: () => Inputs,
  listener: (inputs: Inputs) => void,
): Unsubscribe {
  let inputs = selectInputs();

  function compareInputs(): void {
    const nextInputs = selectInputs();
    if (shallow(inputs, nextInputs)) return;
    inputs = nextInputs;
    listener(inputs);
  }

  const unsubscribe = combineUnsubscribes(sources.map((source) => source.subscribe(compareInputs)));
  listener(inputs);
  return unsubscribe;
}
