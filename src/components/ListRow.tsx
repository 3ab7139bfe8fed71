import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useTextScale';
import { useTheme } from '../hooks/useTheme';
import { iconSize, spacing } from '../theme/tokens';
import { playHaptic } from './haptics';
import { Text } from './Text';

export const SEPARATOR_WIDTH = 1;

export interface ListRowProps {
  icon?: LucideIcon;
  label: string;
  value?: string;
  description?: string;
  onPress?: () => void;
  /** Replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
}

function RowContent({
  icon: Icon,
  label,
  value,
  description,
  onPress,
  trailing,
  isDestructive,
}: ListRowProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const hasChevron = onPress !== undefined && trailing === undefined && !isDestructive;
  return (
    <>
      {Icon && !isLargeText && (
        <Icon size={iconSize.md} color={isDestructive ? colors.danger : colors.accent} />
      )}
      <View style={styles.texts}>
        <View style={styles.labelAndValue}>
          <Text tone={isDestructive ? 'danger' : 'default'} style={styles.text}>
            {label}
          </Text>
          {value ? (
            <Text tone="muted" size={15} style={styles.text}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <ChevronRight size={iconSize.sm} color={colors.mutedForeground} /> : trailing}
    </>
  );
}

export function ListRow(props: ListRowProps) {
  const { onPress, role = 'button', isChecked } = props;
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderTopColor: colors.border }];
  if (!onPress) {
    return (
      <View style={rowStyle}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={({ pressed }) => [rowStyle, pressed && { backgroundColor: colors.control }]}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderTopWidth: SEPARATOR_WIDTH,
  },
  texts: { flex: 1 },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  text: { maxWidth: '100%' },
});
