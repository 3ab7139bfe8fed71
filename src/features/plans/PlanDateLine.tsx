import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';

const LOCK_SIZE = 13;

export function PlanDateLine({ dateText, isShared }: { dateText: string; isShared: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Text variant="caption" tone="muted">
        {dateText}
      </Text>
      {!isShared && (
        <View style={styles.badge}>
          <Lock size={LOCK_SIZE} color={colors.highlight} />
          <Text variant="caption" tone="highlight">
            {t('plans.onlyYou')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  badge: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
