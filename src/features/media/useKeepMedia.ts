import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../components/haptics';
import { useAction, type Action } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { getMediaFailure } from '../../runtime/media/mediaFailure';

export function useKeepMedia(id: string): Action<void> {
  const { t } = useTranslation();
  const { media } = useRuntime();
  return useAction(() => media.keepMedia(id), {
    onSuccess: () => playHaptic('success'),
    getErrorMessage: (error) => t(`media.failures.${getMediaFailure(error)}`),
  });
}
