import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { useIsPremium } from '../../hooks/usePremium';
import type { CardExporter } from '../../runtime/share/cardExporter';
import type { ExportType } from '../../runtime/share/exportJob';
import { spacing } from '../../theme/tokens';
import { openPremium } from '../premium/openPremium';
import { ExportFailure } from './ExportFailure';
import { VideoProgress } from './VideoProgress';

interface ExportActionsProps {
  exporter: CardExporter;
  onExport: (type: ExportType) => void;
}

export function ExportActions({ exporter, onExport }: ExportActionsProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const state = useStore(exporter.state);
  if (state.status === 'encoding' && state.job.type === 'video') {
    return <VideoProgress progress={state.progress} onCancel={exporter.resetExport} />;
  }

  const pendingType =
    state.status === 'encoding' || state.status === 'sharing' ? state.job.type : null;
  return (
    <View style={styles.actions}>
      {state.status === 'failed' && (
        <ExportFailure
          type={state.job.type}
          reason={state.reason}
          onExport={onExport}
          onDismiss={exporter.resetExport}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('share.shareImage')}
          isLoading={pendingType === 'image'}
          onPress={() => onExport('image')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon={isPremium ? Clapperboard : Lock}
          label={t('share.shareVideo')}
          accessibilityLabel={isPremium ? undefined : t('share.lockedVideo')}
          isLoading={pendingType === 'video'}
          onPress={isPremium ? () => onExport('video') : openPremium}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: spacing.md },
});
