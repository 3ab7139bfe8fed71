import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { playHaptic } from '../../components/haptics';
import { Text } from '../../components/Text';
import { getLocalDate } from '../../domain/calendarDate';
import { useAction } from '../../hooks/useAction';
import { useFormatter } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useStartOfToday } from '../../hooks/useTime';
import { useToast } from '../../hooks/useToast';
import type { Offering } from '../../services/Billing';
import { spacing } from '../../theme/tokens';
import { OfferingCard } from './OfferingCard';

interface PurchaseFormProps {
  offerings: readonly Offering[];
  initialOffering: Offering;
}

function usePurchaseText({ plan, priceText: price, trialDayCount }: Offering) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const startOfToday = useStartOfToday();
  if (trialDayCount === 0) {
    return { label: t(`premium.purchase.${plan}`), terms: t(`premium.terms.${plan}`, { price }) };
  }
  const date = formatDate(getLocalDate(startOfToday.plus({ days: trialDayCount })), 'dayMonth');
  return {
    label: t('premium.purchase.trial', { count: trialDayCount }),
    terms: t('premium.terms.trial', { price, date }),
  };
}

export function PurchaseForm({ offerings, initialOffering }: PurchaseFormProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [selectedPlan, setSelectedPlan] = useState(initialOffering.plan);
  const selected = offerings.find(({ plan }) => plan === selectedPlan) ?? initialOffering;
  const { label, terms } = usePurchaseText(selected);
  const purchasePlan = useAction(useRuntime().premium.purchasePlan, {
    onSuccess(outcome) {
      if (outcome === 'purchased') playHaptic('success');
      if (outcome === 'refused') showToast(t('premium.purchase.refused'), 'error');
    },
    getErrorMessage: () => t('premium.purchase.unreachable'),
  });

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={t('premium.offer.label')} style={styles.form}>
        {offerings.map((offering) => (
          <OfferingCard
            key={offering.plan}
            offering={offering}
            isSelected={offering.plan === selected.plan}
            onPress={() => setSelectedPlan(offering.plan)}
          />
        ))}
      </View>
      <Button
        label={label}
        isLoading={purchasePlan.isPending}
        style={styles.button}
        onPress={() => purchasePlan.run(selected.plan)}
      />
      <Text variant="caption" tone="muted" align="center">
        {terms}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md },
  button: { marginTop: spacing.sm },
});
