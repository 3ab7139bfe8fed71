import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '../../../components/Notice';
import { useRuntime } from '../../../hooks/useRuntime';
import { FailureNotice } from '../FailureNotice';
import { DraftCard } from './DraftCard';
import { RecordingCard } from './RecordingCard';

/** Shows the voice note in progress, above the composer. */
export function VoicePanel() {
  const { t } = useTranslation();
  const { composer } = useRuntime().media;
  const state = useStore(composer);
  const dismissFailure = () => void composer.resetComposer();

  if (state.status === 'recording')
    return <RecordingCard capture={state.capture} mode={state.mode} />;
  if (state.status === 'recorded') {
    return <DraftCard draft={state.draft} wasInterrupted={state.wasInterrupted} />;
  }
  if (state.failure === 'tooShort') {
    return (
      <Notice
        icon={Mic}
        message={t('media.failures.tooShort')}
        action={{
          label: t('media.voice.recordHandsFree'),
          onPress: () => void composer.startRecording('handsFree'),
        }}
        onDismiss={dismissFailure}
      />
    );
  }
  return state.failure && <FailureNotice failure={state.failure} onDismiss={dismissFailure} />;
}
