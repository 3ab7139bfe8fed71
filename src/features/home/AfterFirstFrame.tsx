import { useDeferredValue, type PropsWithChildren } from 'react';

/** Mounts `children` in a low-priority render, so that they do not delay the counter. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  const isFirstFrame = useDeferredValue(false, true);
  return isFirstFrame ? null : children;
}
