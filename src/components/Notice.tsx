import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useTextScale';
import { useTheme } from '../hooks/useTheme';
import { iconSize, radius, spacing } from '../theme/tokens';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Notice({ icon: Icon, message, tone = 'info', action, onDismiss }: NoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStacked = useIsLargeText() || onDismiss !== undefined;
  const iconColor = { info: colors.accent, warning: colors.highlight, danger: colors.danger }[tone];
  const borderColor = tone === 'info' ? colors.border : iconColor;
  useAnnouncement(tone === 'info' ? undefined : message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.notice, { backgroundColor: colors.container, borderColor }]}
    >
      <Icon size={iconSize.md} color={iconColor} />
      <View style={isStacked ? styles.column : styles.row}>
        <Text variant="callout" style={[styles.message, !isStacked && styles.rowMessage]}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            size="compact"
            style={!isStacked && styles.rowAction}
            {...action}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton icon={X} variant="plain" label={t('common.dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1, alignItems: 'flex-start' },
  message: { padding: spacing.sm },
  rowMessage: { flex: 1 },
  rowAction: { maxWidth: '45%' },
});
