import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function AppVersion() {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Logo size={36} />
      <Text variant="caption" tone="muted">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
});
