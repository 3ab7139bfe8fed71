import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radius, spacing } from '../theme/tokens';
import { Entrance } from './Entrance';
import { Text } from './Text';

interface EmptyStateProps {
  art?: ReactNode;
  icon?: LucideIcon;
  title: string;
  message?: string;
  /** The controls for the next step. */
  children?: ReactNode;
}

export function EmptyState({ art, icon: Icon, title, message, children }: EmptyStateProps) {
  const { colors } = useTheme();
  const badgeColors = {
    backgroundColor: colors.container,
    borderColor: colors.accent,
    boxShadow: `0 0 48px ${colors.glow}`,
  };
  return (
    <Entrance style={styles.container}>
      {art}
      {Icon && (
        <View style={[styles.badge, badgeColors]}>
          <Icon size={36} strokeWidth={1.5} color={colors.accent} />
        </View>
      )}
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  badge: { padding: spacing.xxl, borderRadius: radius.pill, borderWidth: 1.5 },
  title: { marginTop: spacing.lg },
  message: { maxWidth: 330 },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
