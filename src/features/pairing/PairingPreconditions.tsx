import { useState, type ReactNode } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { hasPartnerData } from '../../sync/membership';
import type { PairingOptions } from '../../sync/pairing/pairingAttempt';
import { PairingBlocked } from './PairingBlocked';
import { PartnerQuestion } from './PartnerQuestion';

interface PairingPreconditionsProps {
  children: (options: PairingOptions) => ReactNode;
}

/**
 * Renders `children` once pairing is available and the story may be shared. "Same partner" is not
 * persisted, so it never applies to a later invitation or link.
 */
export function PairingPreconditions({ children }: PairingPreconditionsProps) {
  const { loadBackend } = useRuntime().services;
  const needsConfirmation = useAppStore(hasPartnerData);
  const [isSamePartner, setIsSamePartner] = useState(false);

  if (!loadBackend) return <PairingBlocked reason="noBackend" />;
  if (needsConfirmation && !isSamePartner) {
    return <PartnerQuestion onSamePartner={() => setIsSamePartner(true)} />;
  }
  return children({ isSamePartner });
}
