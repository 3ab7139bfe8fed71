import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { spacing } from '../theme/tokens';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function LabelledProgress({ label, progress }: { label: string; progress: number }) {
  useAnnouncement(label);

  return (
    <View style={styles.container}>
      <Text variant="bodyStrong" align="center">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingVertical: spacing.sm },
});
