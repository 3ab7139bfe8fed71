import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';

export function VideoProgress({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const { t } = useTranslation();
  const label = t('share.progress');
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Text variant="calloutStrong" maxScale={1.6}>
          {label}
        </Text>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1, gap: spacing.sm },
});
