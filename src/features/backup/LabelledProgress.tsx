import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';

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
