import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type ShowToast, type ToastTone } from '../context/ToastContext';
import { useTheme } from '../hooks/useTheme';
import { iconSize, radius, spacing } from '../theme/tokens';
import { Entrance } from './Entrance';
import { playHaptic } from './haptics';
import { Text } from './Text';

const DURATIONS_MS: Record<ToastTone, number> = { success: 3000, error: 7000 };

interface ToastContent {
  message: string;
  tone: ToastTone;
}

function Toast({ message, tone }: ToastContent) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isError = tone === 'error';
  const Icon = isError ? CircleAlert : CircleCheck;
  const surfaceStyle = {
    backgroundColor: colors.containerRaised,
    borderColor: isError ? colors.danger : colors.border,
    boxShadow: `0 8px 28px ${colors.shadow}`,
  };
  return (
    <View style={[styles.layer, { top: insets.top + spacing.sm }]}>
      <Entrance style={styles.entrance}>
        <View accessible role="alert" style={[styles.toast, surfaceStyle]}>
          <View>
            <Icon size={iconSize.md} color={isError ? colors.danger : colors.accent} />
          </View>
          <Text variant="calloutStrong" style={styles.message}>
            {message}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}

/** Shows one toast at a time, above screens and sheets. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    playHaptic(tone);
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.page, right: spacing.page, pointerEvents: 'none' },
  entrance: { alignSelf: 'center', maxWidth: '100%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  message: { flexShrink: 1 },
});
