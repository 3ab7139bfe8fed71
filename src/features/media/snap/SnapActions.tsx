import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { playHaptic } from '../../../components/haptics';
import { LabelledProgress } from '../../../components/LabelledProgress';
import type { MediaDraft } from '../../../runtime/media/mediaDraft';

interface SnapActionsProps {
  draft: MediaDraft;
  onSent: () => void;
  onReplace: () => void;
}

export function SnapActions({ draft, onSent, onReplace }: SnapActionsProps) {
  const { t } = useTranslation();
  const { isSending, progress, failure } = useStore(draft);

  async function sendSnap(): Promise<void> {
    if ((await draft.sendDraft()) === null) return;
    playHaptic('success');
    onSent();
  }

  return (
    <>
      <View style={styles.primary}>
        {isSending ? (
          <LabelledProgress label={t('media.sending')} progress={progress} />
        ) : (
          <Button
            label={t(failure ? 'common.retry' : 'media.snap.send')}
            onPress={() => void sendSnap()}
          />
        )}
      </View>
      <Button
        variant="plain"
        label={t('media.snap.replace')}
        isDisabled={isSending}
        onPress={onReplace}
      />
    </>
  );
}

// The sheet keeps its height when the progress replaces the button.
const styles = StyleSheet.create({ primary: { minHeight: 56, justifyContent: 'center' } });
