import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FeaturedCard } from '../../components/FeaturedCard';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';

interface StatusCardProps {
  icon?: LucideIcon;
  art?: ReactNode;
  title: string;
  message: string;
  footnote?: string;
}

export function StatusCard({ icon: Icon, art, title, message, footnote }: StatusCardProps) {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <View role="status" style={styles.section}>
      <FeaturedCard style={styles.card}>
        {Icon && <Icon size={32} strokeWidth={1.5} color={colors.highlight} />}
        {art}
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text variant="callout" tone="muted" align="center">
          {message}
        </Text>
      </FeaturedCard>
      {footnote !== undefined && (
        <Text variant="caption" tone="muted" align="center">
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexGrow: 1, gap: spacing.md },
  card: { alignItems: 'center', gap: spacing.sm },
});
