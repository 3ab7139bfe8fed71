import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import type { MediaDraft } from '../../../runtime/media/mediaDraft';
import { FailureNotice } from '../FailureNotice';
import { Photo } from '../Photo';

/** Fractions of the window height that leave room for the text below the photo. */
const REGULAR_HEIGHT_RATIO = 0.46;
const COMPACT_HEIGHT_RATIO = 0.36;

export function SnapPreview({ draft }: { draft: MediaDraft }) {
  const { t } = useTranslation();
  const heightRatio = useIsCompactLayout() ? COMPACT_HEIGHT_RATIO : REGULAR_HEIGHT_RATIO;
  const height = Math.round(useWindowDimensions().height * heightRatio);
  const failure = useStore(draft, (state) => state.failure);
  return (
    <>
      {failure && <FailureNotice failure={failure} />}
      <Photo content={draft.content} label={t('media.snap.preview')} style={{ height }} />
    </>
  );
}
