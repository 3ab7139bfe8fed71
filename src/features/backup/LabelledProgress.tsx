import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function LabelledProgress({ label, progress }: { label: string; progress: number }) {
  return (
    <View style={styles.container}>
      <Text variant="bodyStrong" align="center" aria-live="polite">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
});
