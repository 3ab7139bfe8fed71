import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { iconSize, spacing } from '../theme/tokens';
import { Text } from './Text';

export function FeatureLine({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon size={iconSize.md} color={colors.accent} />
      <Text variant="callout" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
