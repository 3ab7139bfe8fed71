import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { Sheet } from '../../../components/Sheet';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { getMediaFailure } from '../../../runtime/media/mediaFailure';
import { IconNote } from '../../pairing/IconNote';
import { FailureNotice } from '../FailureNotice';
import { SnapActions } from './SnapActions';
import { SnapPreview } from './SnapPreview';
import { SourceChoice } from './SourceChoice';

export function SnapSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { media } = useRuntime();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // With this `gcTime`, the photo leaves the mutation cache when the sheet closes.
  const pick = useMutation({ mutationFn: media.pickSnap, gcTime: 0 });
  const draft = pick.data;

  useEffect(() => draft?.discardDraft, [draft]);

  function renderStep() {
    if (draft) return <SnapPreview draft={draft} />;
    if (!isOnline) return <FailureNotice failure="offline" />;
    return <SourceChoice isPreparing={pick.isPending} onSelect={pick.mutate} />;
  }

  return (
    <>
      <Sheet
        title={t('media.snap.title')}
        onClose={draft ? () => setIsConfirmingDiscard(true) : onClose}
        footer={draft && <SnapActions draft={draft} onSent={onClose} onReplace={pick.reset} />}
      >
        {pick.error && <FailureNotice failure={getMediaFailure(pick.error)} />}
        {renderStep()}
        <IconNote icon={Lock} message={t('media.snap.privacy')} />
      </Sheet>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title={t('media.snap.discardTitle')}
          message={t('media.snap.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
