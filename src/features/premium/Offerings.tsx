import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';
import { OFFERING_CARD_HEIGHT } from './OfferingCard';
import { PurchaseForm } from './PurchaseForm';

export function Offerings({ hasExpired }: { hasExpired: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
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
  if (offerings) return <Notice icon={Store} message={t('premium.offer.unavailable')} />;
  if (isError && !isFetching) {
    return (
      <Notice
        icon={CloudOff}
        tone="danger"
        message={t('premium.offer.error')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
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
  loading: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 2 * OFFERING_CARD_HEIGHT + spacing.md,
  },
});
