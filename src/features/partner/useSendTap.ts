import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';

/** Returns a function that sends a nudge without text. Every call counts, however quick. */
export function useSendTap(): () => void {
  const { partner } = useRuntime();
  return useAction(() => partner.sendNudge(''), { allowsConcurrentRuns: true }).run;
}
