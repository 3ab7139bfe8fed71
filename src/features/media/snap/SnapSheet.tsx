import { useMutation } from '@tanstack/react-query';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { IconNote } from '../../../components/IconNote';
import { Sheet } from '../../../components/Sheet';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { getMediaFailure } from '../../../runtime/media/mediaFailure';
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
  const pickSnap = useMutation({ mutationFn: media.pickSnap, gcTime: 0 });
  const draft = pickSnap.data;

  useEffect(() => draft?.discardDraft, [draft]);

  function renderStep() {
    if (draft) return <SnapPreview draft={draft} />;
    if (!isOnline) return <FailureNotice failure="offline" />;
    return <SourceChoice isPreparing={pickSnap.isPending} onSelect={pickSnap.mutate} />;
  }

  return (
    <>
      <Sheet
        title={t('media.snap.title')}
        onClose={draft ? () => setIsConfirmingDiscard(true) : onClose}
        footer={draft && <SnapActions draft={draft} onSent={onClose} onReplace={pickSnap.reset} />}
      >
        {pickSnap.error && <FailureNotice failure={getMediaFailure(pickSnap.error)} />}
        {renderStep()}
        <IconNote icon={LockKeyhole} message={t('media.snap.privacy')} />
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
