import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../../components/Card';
import { StatusLine, type Status } from '../../../components/feed/StatusLine';
import { playHaptic } from '../../../components/haptics';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { SECOND_MS } from '../../../domain/durations';
import { MAX_VOICE_DURATION_SEC } from '../../../domain/recordData';
import { listRecentLevels } from '../../../domain/waveform';
import { useTheme } from '../../../hooks/useTheme';
import { MAX_VOICE_DURATION_MS, type VoiceCapture } from '../../../runtime/media/voiceCapture';
import type { RecordingMode } from '../../../runtime/media/voiceComposer';
import { spacing } from '../../../theme/tokens';
import { formatTimer } from '../formatTimer';
import { Waveform } from './Waveform';

export function RecordingCard({ capture, mode }: { capture: VoiceCapture; mode: RecordingMode }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { durationMs, levels } = useStore(capture);
  const isAtLimit = durationMs >= MAX_VOICE_DURATION_MS;
  const isCancelling = mode === 'cancelling';

  useEffect(() => {
    if (isAtLimit || isCancelling) playHaptic('selection');
  }, [isAtLimit, isCancelling]);

  function getInstruction(): Status {
    if (isCancelling)
      return { text: t('media.voice.releaseToCancel'), icon: Trash2, tone: 'danger' };
    if (mode === 'handsFree') {
      return { text: t(isAtLimit ? 'media.voice.limitReached' : 'media.voice.recording') };
    }
    return isAtLimit
      ? { text: t('media.voice.releaseToSend'), tone: 'highlight' }
      : { text: t('media.voice.slideToCancel'), icon: ChevronsLeft };
  }

  return (
    <Card style={[styles.card, { borderColor: isCancelling ? colors.danger : colors.accent }]}>
      <View style={styles.heading}>
        <Text role="timer" variant="code" size={15} maxScale={1.4} style={styles.timer}>
          {t('media.voice.elapsed', {
            elapsed: formatTimer(Math.floor(durationMs / SECOND_MS)),
            limit: formatTimer(MAX_VOICE_DURATION_SEC),
          })}
        </Text>
        <View style={styles.instruction}>
          <StatusLine {...getInstruction()} />
        </View>
      </View>
      <Waveform
        levels={isAtLimit ? levels : listRecentLevels(levels)}
        color={isCancelling ? colors.mutedForeground : colors.accent}
      />
      <ProgressBar
        label={t('media.voice.recording')}
        progress={durationMs / MAX_VOICE_DURATION_MS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  timer: { letterSpacing: 0 },
  instruction: { flexShrink: 1 },
});
