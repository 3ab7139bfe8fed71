import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpringPressable } from '../../../components/SpringPressable';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../hooks/useTheme';
import type { MediaContent } from '../../../runtime/media/MediaContent';
import { MIN_TARGET_SIZE, spacing } from '../../../theme/tokens';
import { FailureNotice } from '../FailureNotice';
import { formatTimer } from '../formatTimer';
import { PlayIndicator } from './PlayIndicator';
import { usePlayback } from './usePlayback';
import { Waveform } from './Waveform';

interface PlayerRowProps {
  sourceId: string;
  voiceNote: Pick<MediaContent, 'durationSec' | 'waveform'>;
  onToggle: () => void;
}

export function PlayerRow({ sourceId, voiceNote, onToggle }: PlayerRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { durationSec, waveform } = voiceNote;
  const { status, failure, hasStarted, positionSec, progress } = usePlayback(sourceId, durationSec);
  return (
    <View style={styles.column}>
      <SpringPressable
        aria-label={t(status === 'stopped' ? 'media.voice.play' : 'media.voice.pause')}
        onPress={onToggle}
        style={styles.row}
      >
        <PlayIndicator status={status} />
        <View style={styles.waveform}>
          <Waveform levels={waveform} color={colors.accent} progress={progress} />
        </View>
        <Text variant="code" size={14} tone="muted" maxScale={1.4} style={styles.timer}>
          {formatTimer(hasStarted ? positionSec : durationSec)}
        </Text>
      </SpringPressable>
      {failure && <FailureNotice failure={failure} />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: MIN_TARGET_SIZE },
  timer: { letterSpacing: 0 },
  waveform: { flex: 1 },
});
