import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/IconButton';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useIsPremium } from '../../../hooks/usePremium';
import { useRuntime } from '../../../hooks/useRuntime';
import { useTheme } from '../../../hooks/useTheme';
import { applyAlpha } from '../../../theme/color';
import { DISABLED_OPACITY, iconSize, MIN_TARGET_SIZE, radius } from '../../../theme/tokens';
import { openPremium } from '../../premium/openPremium';
import { useHoldToRecord } from './useHoldToRecord';
import { useIsRecording } from './useIsRecording';

const ICONS = { idle: Mic, recorded: Mic, held: Mic, cancelling: Trash2, handsFree: Check };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

function RecordButton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { composer } = useRuntime().media;
  const mode = useStore(composer, (state) =>
    state.status === 'recording' ? state.mode : state.status,
  );
  const holdHandlers = useHoldToRecord();
  const isVisible = useIsScreenVisible();
  const isRecording = useIsRecording();
  const Icon = ICONS[mode];
  const backgroundColor = mode === 'cancelling' ? colors.danger : colors.accent;
  const boxShadow = `0 0 0 6px ${applyAlpha(backgroundColor, 0.3)}`;

  // The microphone is never on without this button on screen.
  useEffect(() => () => void composer.stopRecording(), [composer, isVisible]);

  function toggleHandsFree(): void {
    void (isRecording ? composer.stopRecording() : composer.startRecording('handsFree'));
  }

  const tapHandlers = {
    onStartShouldSetResponder: () => true,
    onResponderRelease: toggleHandsFree,
  };
  return (
    <View
      accessible
      role="button"
      aria-label={t(mode === 'handsFree' ? 'media.voice.stop' : 'media.voice.record')}
      aria-disabled={mode === 'recorded'}
      // TalkBack performs the action, and VoiceOver the tap.
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={toggleHandsFree}
      onAccessibilityTap={toggleHandsFree}
      {...(mode === 'handsFree' ? tapHandlers : holdHandlers)}
      style={[
        styles.button,
        isRecording && { backgroundColor, boxShadow },
        mode === 'recorded' && styles.disabled,
      ]}
    >
      {/* A touch ends when its target unmounts, and the icon changes during the gesture. */}
      <View style={styles.icon}>
        <Icon
          size={iconSize.md}
          color={isRecording ? colors.accentForeground : colors.foreground}
        />
      </View>
    </View>
  );
}

/** The trailing control of the note field. `VoicePanel` shows what it records. */
export function VoiceButton() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  if (isPremium) return <RecordButton />;
  return (
    <IconButton
      variant="plain"
      icon={Mic}
      label={t('media.voice.record')}
      onPress={openPremium}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    // It overlaps the field's border and padding.
    marginVertical: -1,
    marginLeft: -12,
    marginRight: -5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  icon: { pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
});
