import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useRuntime } from '../../../hooks/useRuntime';
import { useNow } from '../../../hooks/useTime';
import { PairingLayout } from '../PairingLayout';
import { usePairingState } from '../usePairing';
import { OpenInvitation } from './OpenInvitation';
import { PendingInvitation } from './PendingInvitation';

/** Shows the latest invitation: open, expired or cancelled. */
export function CurrentInvitation({ onRenew }: { onRenew: () => void }) {
  const { t } = useTranslation();
  const expiresAt = usePairingState(({ membership }) => membership?.inviteExpiresAt ?? 0);
  const isCancelled = usePairingState(({ membership, notice }) => !membership && notice === null);
  const remainingMs = expiresAt - useNow().toMillis();
  const { data: code, isPending } = useQuery({
    queryKey: ['invitationCode', expiresAt],
    queryFn: useRuntime().sync.pairing.getInvitationCode,
    // The code leaves memory with this screen.
    gcTime: 0,
  });

  if (remainingMs > 0 && isPending) return <PendingInvitation caption={t('common.loading')} />;
  if (remainingMs > 0 && code) return <OpenInvitation code={code} remainingMs={remainingMs} />;

  const outcome = isCancelled ? 'cancelled' : 'expired';
  return (
    <PairingLayout
      isCentered
      rings="apart"
      headline={t(`pairing.invite.${outcome}Headline`)}
      message={t(`pairing.invite.${outcome}Message`)}
      footer={<Button label={t('pairing.invite.renew')} onPress={onRenew} />}
    />
  );
}
