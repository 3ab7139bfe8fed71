import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';
import { playHaptic } from '../../../components/haptics';
import { useRuntime } from '../../../hooks/useRuntime';

/** A shorter press does not open the microphone. */
const HOLD_DELAY_MS = 200;
const CANCEL_DISTANCE = 80;

interface Press {
  startX: number;
  isHeld: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

/** Uses the responder system, which unlike `Pressable` distinguishes a release from a cancelled touch. */
export function useHoldToRecord(): GestureResponderHandlers {
  const { composer, player } = useRuntime().media;
  const pressRef = useRef<Press>({ startX: 0, isHeld: false });

  useEffect(() => () => clearTimeout(pressRef.current.timer), []);

  function beginHold(): void {
    pressRef.current.isHeld = true;
    playHaptic('press');
    void composer.startRecording('held');
  }

  function isCancelling({ nativeEvent }: GestureResponderEvent): boolean {
    return pressRef.current.startX - nativeEvent.pageX >= CANCEL_DISTANCE;
  }

  return {
    onStartShouldSetResponder: () => composer.getState().status === 'idle',
    onResponderTerminationRequest: () => false,

    onResponderGrant({ nativeEvent }) {
      // iOS deactivates the audio session shortly after a stop, which must precede the recording.
      player.stopPlayback();
      const timer = setTimeout(beginHold, HOLD_DELAY_MS);
      pressRef.current = { startX: nativeEvent.pageX, isHeld: false, timer };
    },

    onResponderMove(event) {
      composer.setRecordingMode(isCancelling(event) ? 'cancelling' : 'held');
    },

    onResponderRelease(event) {
      clearTimeout(pressRef.current.timer);
      if (!pressRef.current.isHeld) composer.reportShortPress();
      else if (isCancelling(event)) void composer.resetComposer();
      else void composer.stopAndSendRecording();
    },

    onResponderTerminate() {
      clearTimeout(pressRef.current.timer);
      void composer.stopRecording();
    },
  };
}
