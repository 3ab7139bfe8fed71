import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius } from '../theme/tokens';

/** `progress` is from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.control }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 6, borderRadius: radius.pill },
});
