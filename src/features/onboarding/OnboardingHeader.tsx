import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function OnboardingHeader() {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <Logo size={36} />
      <Text variant="subheading" maxScale={1.2} style={styles.appName}>
        {t('common.appName')}
      </Text>
      <Button
        variant="plain"
        size="compact"
        label={t('onboarding.import')}
        onPress={() => router.navigate('/import')}
        style={styles.importButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  appName: { flexGrow: 1, flexShrink: 0 },
  importButton: { flexShrink: 1, marginRight: -spacing.sm },
});
