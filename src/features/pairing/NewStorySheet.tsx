import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';

export function NewStorySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const router = useRouter();
  const startNewStory = useAction(useRuntime().sync.pairing.startNewStory);

  function openExport(): void {
    onClose();
    router.navigate('/export');
  }

  return (
    <ConfirmationSheet
      title={t('pairing.newStory.title')}
      message={t('pairing.newStory.message')}
      confirmLabel={t('pairing.newStory.confirm')}
      isDestructive
      isPending={startNewStory.isPending}
      onConfirm={startNewStory.run}
      onClose={onClose}
    >
      <Button icon={Download} label={t('pairing.newStory.export')} onPress={openExport} />
    </ConfirmationSheet>
  );
}
