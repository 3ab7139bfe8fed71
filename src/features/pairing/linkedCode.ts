import { useEffect } from 'react';
import { create } from 'zustand';
import { parsePairingLink } from '../../domain/pairingCode';
import { useRuntime } from '../../hooks/useRuntime';

// The router opens `/pair` for a pairing link but drops the fragment. The code is therefore read
// from the raw URL and held in memory, which also keeps it out of the navigation state.
const useLinkedCodeStore = create<{ code: string | null }>(() => ({ code: null }));

function captureCode(url: string | null): void {
  const code = url && parsePairingLink(url);
  if (code) useLinkedCodeStore.setState({ code });
}

function clearCode(): void {
  useLinkedCodeStore.setState({ code: null });
}

/** Call it at the root, because a link arrives before the screen that it opens is mounted. */
export function usePairingLinkListener(): void {
  const { links, logger } = useRuntime().services;
  useEffect(() => {
    links
      .getInitialUrl()
      .then(captureCode)
      .catch((error: unknown) => logger.logError('Failed to read the initial URL', error));
    return links.subscribeToUrls(captureCode);
  }, [links, logger]);
}

/** Returns the code of the latest pairing link, and discards it when the caller unmounts. */
export function useLinkedCode(): string | null {
  useEffect(() => clearCode, []);
  return useLinkedCodeStore(({ code }) => code);
}
