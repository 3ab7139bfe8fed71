import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { LabelledProgress } from '../../components/LabelledProgress';
import { spacing } from '../../theme/tokens';

export function VideoProgress({ progress, onCancel }: { progress: number; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <LabelledProgress label={t('share.progress')} progress={progress} />
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1 },
});
