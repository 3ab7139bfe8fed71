import { createStore } from 'zustand/vanilla';
import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes } from '../../async/subscriptions';
import type { Celebration } from '../../domain/activity';
import type { EventLog } from '../../domain/eventLog';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Observable } from '../../store/Observable';
import type { PersistedValue } from '../../store/persistedValue';

/** The state is the celebration that is playing. */
export interface CelebrationQueue extends Observable<Celebration | null> {
  /** Plays the log's celebrations one at a time, in the foreground only. */
  startDequeuing: () => Unsubscribe;
  playCelebration: (celebration: Celebration) => void;
  finishCelebration: () => void;
}

export function createCelebrationQueue(
  services: Services,
  log: PersistedValue<EventLog>,
): CelebrationQueue {
  const { setState, ...current } = createStore<Celebration | null>(() => null);

  function playCelebration(celebration: Celebration): void {
    setState(celebration, true);
  }

  /** The celebration leaves the log before it plays, so a restart does not repeat it. */
  async function playNextCelebration(): Promise<void> {
    const [next] = log.getState().celebrations;
    if (!next || current.getState() || !services.lifecycle.isForeground()) return;
    await log.updateValue((state) => ({ ...state, celebrations: state.celebrations.slice(1) }));
    playCelebration(next);
  }

  function startDequeuing(): Unsubscribe {
    const task = createRetryingTask(services, 'play a celebration', playNextCelebration);
    return combineUnsubscribes([
      task.stopTask,
      log.subscribe(task.requestRun),
      current.subscribe(task.requestRun),
      services.lifecycle.subscribeToForeground(task.requestRun),
    ]);
  }

  return {
    ...current,
    startDequeuing,
    playCelebration,
    finishCelebration: () => setState(null, true),
  };
}
