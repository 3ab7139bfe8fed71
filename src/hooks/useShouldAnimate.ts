import { useReducedMotion } from 'react-native-reanimated';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Whether decoration may move: the screen is visible, and Reduce Motion is off. */
export function useShouldAnimate(): boolean {
  const isMotionReduced = useReducedMotion();
  return useIsScreenVisible() && !isMotionReduced;
}
