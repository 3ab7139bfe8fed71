import Mic from 'lucide-react-native/icons/mic';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Bubble } from '../../../components/feed/Bubble';
import type { Ephemeral } from '../../../domain/records';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTheme } from '../../../hooks/useTheme';
import { PlayIndicator } from './PlayIndicator';
import { usePlayback } from './usePlayback';
import { Waveform } from './Waveform';

interface VoiceBubbleProps extends ComponentProps<typeof Bubble> {
  media: Ephemeral;
}

/** The sender keeps no copy, so only a received voice note plays. */
export function VoiceBubble({ media: { id, data }, ...bubbleProps }: VoiceBubbleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { toggleVoiceNote } = useRuntime().media;
  const { status, failure, progress } = usePlayback(id, data.durationSec);

  if (bubbleProps.isOwn) {
    return (
      <Bubble {...bubbleProps} icon={Mic}>
        <Waveform levels={data.waveform} color={colors.accentForeground} />
      </Bubble>
    );
  }
  return (
    <Bubble
      {...bubbleProps}
      status={
        failure ? { text: t(`media.failures.${failure}`), tone: 'danger' } : bubbleProps.status
      }
      leading={<PlayIndicator status={status} />}
      onPress={() => toggleVoiceNote(id)}
    >
      <Waveform levels={data.waveform} color={colors.accent} progress={progress} />
    </Bubble>
  );
}
