import type { PressableProps } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { Action } from '../../../hooks/useAction';
import { motion } from '../../../theme/tokens';
import { useKeepMedia } from '../useKeepMedia';

const HOLD_DURATION_MS = 600;

export interface HoldToKeep {
  keepSnap: Action<void>;
  /** Rises from 0 to 1 during a hold. */
  holdProgress: SharedValue<number>;
  holdProps: Pick<PressableProps, 'delayLongPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'>;
}

export function useHoldToKeep(id: string): HoldToKeep {
  const keepSnap = useKeepMedia(id);
  const holdProgress = useSharedValue(0);
  return {
    keepSnap,
    holdProgress,
    holdProps: {
      delayLongPress: HOLD_DURATION_MS,
      onLongPress: () => keepSnap.run(),
      onPressIn: () => holdProgress.set(withTiming(1, { duration: HOLD_DURATION_MS })),
      onPressOut: () => holdProgress.set(withTiming(0, { duration: motion.fastMs })),
    },
  };
}
