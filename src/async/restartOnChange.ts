import type { Unsubscribe } from '../services/Unsubscribe';
import { observeInputs } from './subscriptions';

/**
 * Keeps one process running for the current result of `selectInputs`, and none while that result is
 * `null`. A shallowly different result stops the process and starts another.
 */
export function restartOnChange<Inputs>(
  sources: Parameters<typeof observeInputs>[0],
  selectInputs: () => Inputs | null,
  startProcess: (inputs: Inputs) => Unsubscribe,
): Unsubscribe {
  let stopProcess: Unsubscribe | undefined;

  const unsubscribe = observeInputs(sources, selectInputs, (inputs) => {
    stopProcess?.();
    stopProcess = inputs === null ? undefined : startProcess(inputs);
  });

  return () => {
    unsubscribe();
    stopProcess?.();
  };
}
