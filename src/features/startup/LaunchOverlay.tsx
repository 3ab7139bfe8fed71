import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { useRuntime } from '../../hooks/useRuntime';
import { selectCouple } from '../../store/selectors';
import { LaunchCounter } from '../home/LaunchCounter';

const OverlayVisibilityContext = createContext<((isVisible: boolean) => void) | null>(null);

/** Covers `children` with the counter, so that it is readable while the router loads. */
export function LaunchOverlay({ children }: PropsWithChildren) {
  const [isVisible, setIsVisible] = useState(true);
  const couple = selectCouple(useRuntime().store);
  return (
    <OverlayVisibilityContext value={setIsVisible}>
      {children}
      {isVisible && couple && <LaunchCounter couple={couple} />}
    </OverlayVisibilityContext>
  );
}

/** For the root layout. On Android, the router renders nothing until it has read the initial URL. */
export function useHideLaunchOverlay(): void {
  const setIsVisible = useContext(OverlayVisibilityContext);
  useEffect(() => setIsVisible?.(false), [setIsVisible]);
}
