import { useState } from 'react';
import { useLinkedCode } from '../linkedCode';
import { PairingBlocked } from '../PairingBlocked';
import { PairingCompletion } from '../PairingCompletion';
import { PairingPreconditions } from '../PairingPreconditions';
import { useIsStartDateUndecided, usePairingState } from '../usePairing';
import { JoinForm } from './JoinForm';

export function JoinScreen() {
  const linkedCode = useLinkedCode();
  const isPaired = usePairingState(({ status }) => status === 'paired');
  const isStartDateUndecided = useIsStartDateUndecided();
  const [wasCompleteOnMount] = useState(isPaired && !isStartDateUndecided);

  if (isPaired && wasCompleteOnMount) return <PairingBlocked reason="alreadyPaired" />;
  if (isPaired) return <PairingCompletion />;
  return (
    // A new link may come from another person, so it resets the form and "Same partner".
    <PairingPreconditions key={linkedCode}>
      {(options) => <JoinForm linkedCode={linkedCode} options={options} />}
    </PairingPreconditions>
  );
}
