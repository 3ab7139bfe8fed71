import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useGoBack } from '../../hooks/useGoBack';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { OFFERING_CARD_HEIGHT } from './OfferingCard';
import { PurchaseForm } from './PurchaseForm';
import { StatusCard } from './StatusCard';

export function Offerings({ hasExpired }: { hasExpired: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const goBack = useGoBack();
  const { premium } = useRuntime();
  // Trial eligibility depends on earlier purchases, so no result is reused.
  const {
    data: offerings,
    isError,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['offerings', hasExpired],
    queryFn: premium.listOfferings,
    gcTime: 0,
    retry: false,
  });

  if (offerings?.[0]) return <PurchaseForm offerings={offerings} initialOffering={offerings[0]} />;
  if (offerings) {
    return (
      <View style={styles.state}>
        <StatusCard
          icon={Store}
          title={t('premium.unavailable.title')}
          message={t('premium.unavailable.message')}
        />
        <Button variant="secondary" label={t('common.continue')} onPress={goBack} />
      </View>
    );
  }
  if (isError && !isFetching) {
    return (
      <View style={styles.state}>
        <StatusCard
          icon={CloudOff}
          title={t('premium.error.title')}
          message={t('premium.error.message')}
        />
        <Button label={t('common.retry')} onPress={() => void refetch()} />
      </View>
    );
  }
  return (
    <Card style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="callout" tone="muted">
        {t('premium.offer.loading')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.lg, marginBottom: spacing.md },
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 2 * OFFERING_CARD_HEIGHT + spacing.md,
  },
});
