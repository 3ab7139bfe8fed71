import { useState } from 'react';
import { useAppStore } from '../../../hooks/useAppStore';
import { selectCouple } from '../../../store/selectors';
import { PairingCompletion } from '../PairingCompletion';
import { PairingPreconditions } from '../PairingPreconditions';
import { usePairingState } from '../usePairing';
import { CurrentInvitation } from './CurrentInvitation';
import { InvitationCreation } from './InvitationCreation';

export function InviteScreen() {
  const couple = useAppStore(selectCouple);
  const status = usePairingState((state) => state.status);
  const [isCreating, setIsCreating] = useState(status === 'none' || status === 'unpaired');

  // "Someone new" erases the couple, and the router then replaces this screen with onboarding.
  if (!couple) return null;
  if (status === 'paired') return <PairingCompletion />;
  if (!isCreating) return <CurrentInvitation onRenew={() => setIsCreating(true)} />;
  return (
    <PairingPreconditions>
      {(options) => <InvitationCreation options={options} onCreated={() => setIsCreating(false)} />}
    </PairingPreconditions>
  );
}
