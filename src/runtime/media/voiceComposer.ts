import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../../async/serialQueue';
import type { Observable } from '../../store/Observable';
import type { MediaContext } from './MediaContext';
import { assertCanSend, createMediaDraft, type MediaDraft } from './mediaDraft';
import { MediaError, reportMediaFailure, type MediaFailure } from './mediaFailure';
import { startVoiceCapture, type VoiceCapture } from './voiceCapture';
import type { VoicePlayer } from './voicePlayer';

/** A shorter recording counts as an accidental tap. */
const MIN_VOICE_DURATION_SEC = 0.7;

/** `cancelling`: the button is held, and releasing it would discard the recording. */
export type RecordingMode = 'held' | 'cancelling' | 'handsFree';

export type ComposerState =
  | { status: 'idle'; failure: MediaFailure | null }
  | { status: 'recording'; mode: RecordingMode; capture: VoiceCapture }
  | { status: 'recorded'; draft: MediaDraft; wasInterrupted: boolean };

/** Records and sends one voice note at a time. No command rejects: the state holds the failure. */
export interface VoiceComposer extends Observable<ComposerState> {
  startRecording: (mode: RecordingMode) => Promise<void>;
  setRecordingMode: (mode: RecordingMode) => void;
  /** Leaves a draft for the user to send or discard. */
  stopRecording: () => Promise<void>;
  /** Sends the recording in progress, unless it was interrupted. */
  stopAndSendRecording: () => Promise<void>;
  sendDraft: () => Promise<void>;
  /** Discards the recording, the draft or the failure. */
  resetComposer: () => Promise<void>;
  /** For a press that ended before a recording could start. */
  reportShortPress: () => void;
}

export function createVoiceComposer(context: MediaContext, player: VoicePlayer): VoiceComposer {
  const { services } = context;
  const { setState, ...observable } = createStore<ComposerState>(() => ({
    status: 'idle',
    failure: null,
  }));
  const { getState } = observable;
  const runSerially = createSerialQueue();

  /** Transitions run one at a time, so a stop waits for a start that is still in progress. */
  function runTransition(
    getNextState: (state: ComposerState) => Promise<ComposerState>,
  ): Promise<void> {
    return runSerially(async () => {
      try {
        setState(await getNextState(getState()), true);
      } catch (error) {
        setState({ status: 'idle', failure: reportMediaFailure(services.logger, error) }, true);
      }
    });
  }

  function startRecording(mode: RecordingMode): Promise<void> {
    return runTransition(async (state) => {
      if (state.status !== 'idle') return state;
      await assertCanSend(context);
      player.stopPlayback();
      const capture = await startVoiceCapture(services, () => void stopRecording());
      return { status: 'recording', mode, capture };
    });
  }

  function stopRecording(): Promise<void> {
    return runTransition(async (state) => {
      if (state.status !== 'recording') return state;
      const { content, wasInterrupted } = await state.capture.stopCapture();
      if (content.durationSec < MIN_VOICE_DURATION_SEC) throw new MediaError('tooShort');
      return { status: 'recorded', draft: createMediaDraft(context, content), wasInterrupted };
    });
  }

  async function sendDraft(): Promise<void> {
    const state = getState();
    if (state.status !== 'recorded') return;
    const recordId = await state.draft.sendDraft();
    if (recordId !== null && getState() === state) await resetComposer();
  }

  function resetComposer(): Promise<void> {
    return runTransition(async (state) => {
      if (state.status === 'recording') await state.capture.stopCapture();
      if (state.status === 'recorded') state.draft.discardDraft();
      return observable.getInitialState();
    });
  }

  return {
    ...observable,
    startRecording,
    stopRecording,
    sendDraft,
    resetComposer,

    async stopAndSendRecording() {
      await stopRecording();
      const state = getState();
      if (state.status === 'recorded' && !state.wasInterrupted) await sendDraft();
    },

    setRecordingMode(mode) {
      const state = getState();
      if (state.status === 'recording' && state.mode !== mode) setState({ ...state, mode }, true);
    },

    reportShortPress() {
      if (getState().status === 'idle') setState({ status: 'idle', failure: 'tooShort' }, true);
    },
  };
}
