import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import type { MediaDraft } from '../../../runtime/media/mediaDraft';
import { FailureNotice } from '../FailureNotice';
import { Photo } from '../Photo';

const WINDOW_HEIGHT_FRACTION = 0.46;

export function SnapPreview({ draft }: { draft: MediaDraft }) {
  const { t } = useTranslation();
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const failure = useStore(draft, (state) => state.failure);
  return (
    <>
      {failure && <FailureNotice failure={failure} />}
      <Photo content={draft.content} label={t('media.snap.preview')} style={{ height }} />
    </>
  );
}
