import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

export function UploadProgress({ progress }: { progress: number }) {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <Text aria-hidden variant="calloutStrong">
        {t('media.sending')}
      </Text>
      <ProgressBar label={t('media.sending')} progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: spacing.sm } });
