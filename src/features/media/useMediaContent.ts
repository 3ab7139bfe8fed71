import { useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../hooks/useRuntime';
import { getMediaFailure } from '../../runtime/media/mediaFailure';

/** Loads received media. The plaintext leaves the query cache when the caller unmounts. */
export function useMediaContent(id: string) {
  const { media } = useRuntime();
  const { data, error, refetch } = useQuery({
    queryKey: ['mediaContent', id],
    queryFn: () => media.loadContent(id),
    gcTime: 0,
    staleTime: Infinity,
  });
  return {
    content: data,
    failure: error ? getMediaFailure(error) : null,
    retryLoad: () => void refetch(),
  };
}
