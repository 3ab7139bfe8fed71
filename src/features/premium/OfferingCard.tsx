import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SketchOutline } from '../../components/SketchOutline';
import { SpringPressable } from '../../components/SpringPressable';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useTheme } from '../../hooks/useTheme';
import type { Offering } from '../../services/Billing';
import { radius, spacing } from '../../theme/tokens';

export const OFFERING_CARD_HEIGHT = 74;

interface OfferingCardProps {
  offering: Offering;
  isSelected: boolean;
  onPress: () => void;
}

export function OfferingCard({ offering, isSelected, onPress }: OfferingCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const { plan, priceText, trialDayCount } = offering;
  const hasTrial = trialDayCount > 0;
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.containerRaised, borderColor: 'transparent' }
    : { backgroundColor: colors.container, borderColor: colors.border };
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      style={[styles.card, !isStacked && styles.row, surfaceStyle]}
      onPress={onPress}
    >
      {isSelected && <SketchOutline />}
      <View style={!isStacked && styles.description}>
        <Text variant="bodyStrong">{t(`premium.plan.${plan}`)}</Text>
        <Text variant="caption" tone={hasTrial ? 'highlight' : 'muted'}>
          {hasTrial
            ? t('premium.offer.trial', { count: trialDayCount })
            : t(`premium.offer.${plan}`)}
        </Text>
      </View>
      <View style={!isStacked && styles.price}>
        <Text variant="numeral" size={22} maxScale={1.5}>
          {priceText}
        </Text>
        {plan === 'monthly' && (
          <Text variant="caption" tone="muted">
            {t('premium.offer.perMonth')}
          </Text>
        )}
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    minHeight: OFFERING_CARD_HEIGHT,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  description: { flex: 1 },
  price: { alignItems: 'flex-end' },
});
