import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { LabelledProgress } from '../../../components/LabelledProgress';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useRuntime } from '../../../hooks/useRuntime';
import { DRAFT_SOURCE_ID } from '../../../runtime/media/media';
import type { MediaDraft } from '../../../runtime/media/mediaDraft';
import { spacing } from '../../../theme/tokens';
import { PlayerRow } from './PlayerRow';

function DraftMessage({ message, tone }: { message: string; tone: 'danger' | 'highlight' }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="callout" tone={tone} maxScale={1.4}>
      {message}
    </Text>
  );
}

interface DraftCardProps {
  draft: MediaDraft;
  wasInterrupted: boolean;
}

export function DraftCard({ draft, wasInterrupted }: DraftCardProps) {
  const { t } = useTranslation();
  const { composer, toggleDraftPlayback } = useRuntime().media;
  const { isSending, progress, failure } = useStore(draft);
  return (
    <Card style={styles.card}>
      {failure && <DraftMessage tone="danger" message={t(`media.failures.${failure}`)} />}
      {wasInterrupted && !failure && !isSending && (
        <DraftMessage tone="highlight" message={t('media.voice.interrupted')} />
      )}
      {!isSending && (
        <PlayerRow
          sourceId={DRAFT_SOURCE_ID}
          voiceNote={draft.content}
          onToggle={() => toggleDraftPlayback(draft)}
        />
      )}
      <View style={styles.actions}>
        <IconButton
          icon={Trash2}
          label={t('media.voice.discard')}
          onPress={() => void composer.resetComposer()}
        />
        <View style={styles.fill}>
          {isSending ? (
            <LabelledProgress label={t('media.sending')} progress={progress} />
          ) : (
            <Button
              size="compact"
              label={t(failure ? 'common.retry' : 'media.voice.send')}
              onPress={() => void composer.sendDraft()}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
});
