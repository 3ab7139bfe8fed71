import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import { spacing } from '../../theme/tokens';
import { Offerings } from './Offerings';

export function Paywall({ hasExpired }: { hasExpired: boolean }) {
  const { t } = useTranslation();
  const verification = useStore(useRuntime().premium.verification);
  return (
    <>
      {hasExpired && <Notice icon={Hourglass} tone="warning" message={t('premium.expired')} />}
      {verification === 'refused' && (
        <Notice icon={CircleAlert} tone="danger" message={t('premium.purchase.unverified')} />
      )}
      <View style={styles.fill}>
        <Offerings hasExpired={hasExpired} />
        <Text variant="caption" tone="muted" align="center" style={styles.footnote}>
          {t('premium.terms.free')}
        </Text>
        <View style={styles.links}>
          <Button
            variant="plain"
            size="compact"
            label={t('premium.terms.termsLink')}
            onPress={() => router.navigate('/terms')}
          />
          <Button
            variant="plain"
            size="compact"
            label={t('premium.terms.privacyLink')}
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  footnote: { marginTop: 'auto', paddingTop: spacing.xxs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    marginBottom: -spacing.xxl,
  },
});
