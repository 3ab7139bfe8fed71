import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { useShouldAnimate } from '../../../hooks/useShouldAnimate';
import { useTheme } from '../../../hooks/useTheme';
import { radius, spacing } from '../../../theme/tokens';

const PULSE_TIMING = { duration: 1100 };
const MIN_OPACITY = 0.35;

export function WaitingIndicator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const shouldAnimate = useShouldAnimate();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(shouldAnimate ? withRepeat(withTiming(MIN_OPACITY, PULSE_TIMING), -1, true) : 1);
  }, [opacity, shouldAnimate]);

  return (
    <View role="status" style={styles.indicator}>
      <Animated.View style={[styles.dot, { opacity, backgroundColor: colors.accentSecondary }]} />
      <Text variant="callout" tone="muted" maxScale={1.4} style={styles.label}>
        {t('pairing.invite.waiting')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  dot: { width: 12, height: 12, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
