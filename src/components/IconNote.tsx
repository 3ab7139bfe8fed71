import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { iconSize, spacing } from '../theme/tokens';
import { Text } from './Text';

export function IconNote({ icon: Icon, message }: { icon: LucideIcon; message: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <Icon size={iconSize.md} color={colors.highlight} />
      <Text variant="caption" tone="muted" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  message: { flex: 1 },
});
