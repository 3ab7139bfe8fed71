import { useDeferredValue, type ReactNode } from 'react';

/**
 * Calls `render` in a low-priority render, so that its content does not delay the counter. Passing
 * elements instead would evaluate their modules during the first frame.
 */
export function AfterFirstFrame({ render }: { render: () => ReactNode }) {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? null : render();
}
