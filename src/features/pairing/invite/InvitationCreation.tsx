import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useRuntime } from '../../../hooks/useRuntime';
import type { PairingOptions } from '../../../sync/pairing/pairingAttempt';
import { PairingLayout } from '../PairingLayout';
import { PendingInvitation } from './PendingInvitation';

interface InvitationCreationProps {
  options: PairingOptions;
  onCreated: () => void;
}

/** Creates an invitation when it mounts. */
export function InvitationCreation({ options, onCreated }: InvitationCreationProps) {
  const { t } = useTranslation();
  const { pairing } = useRuntime().sync;
  const { mutate: createInvitation, data: result } = useMutation({
    mutationFn: () => pairing.createInvitation(options),
    onSuccess: ({ ok }) => {
      if (ok) onCreated();
    },
  });

  useEffect(() => createInvitation(), [createInvitation]);

  if (!result || result.ok) return <PendingInvitation caption={t('pairing.invite.creating')} />;
  return (
    <PairingLayout
      isCentered
      rings="apart"
      headline={t('pairing.invite.failedHeadline')}
      message={t(`pairing.errors.${result.reason}`)}
      footer={<Button label={t('common.retry')} onPress={createInvitation} />}
    />
  );
}
