import { useState } from 'react';
import type { Ephemeral } from '../../../domain/records';
import { useRuntime } from '../../../hooks/useRuntime';
import { reportMediaFailure, type MediaFailure } from '../../../runtime/media/mediaFailure';
import { useMediaContent } from '../useMediaContent';
import { OpenSnap } from './OpenSnap';
import { FailedSnap, LoadingSnap } from './ViewerStates';

/** Starts the viewing period once the photo is on screen, and hides the photo if that fails. */
export function SnapLoader({ snap }: { snap: Ephemeral }) {
  const { media, services } = useRuntime();
  const { content, failure, retryLoad } = useMediaContent(snap.id);
  const [displayFailure, setDisplayFailure] = useState<MediaFailure | null>(null);

  function markAsOpened(): void {
    media.markAsOpened(snap.id).catch((error: unknown) => {
      setDisplayFailure(reportMediaFailure(services.logger, error));
    });
  }

  if (failure) return <FailedSnap failure={failure} onRetry={retryLoad} />;
  if (!content) return <LoadingSnap isUnopened={snap.data.openedAt === null} />;
  if (displayFailure) {
    return <FailedSnap failure={displayFailure} onRetry={() => setDisplayFailure(null)} />;
  }
  return (
    <OpenSnap
      media={snap}
      content={content}
      onLoad={markAsOpened}
      onError={() => setDisplayFailure('corrupt')}
    />
  );
}
