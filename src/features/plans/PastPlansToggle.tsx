import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { iconSize, MIN_TARGET_SIZE, spacing } from '../../theme/tokens';

interface PastPlansToggleProps {
  planCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function PastPlansToggle({ planCount, isExpanded, onPress }: PastPlansToggleProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <SpringPressable aria-expanded={isExpanded} style={styles.row} onPress={onPress}>
      <Text tone="muted" style={styles.label}>
        {t('plans.past', { planCount })}
      </Text>
      <Chevron size={iconSize.md} color={colors.mutedForeground} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    marginBottom: spacing.xs,
  },
  label: { flex: 1 },
});
