import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useAction } from '../../../hooks/useAction';
import { useRuntime } from '../../../hooks/useRuntime';

export function CancelInvitationButton() {
  const { t } = useTranslation();
  const leavePair = useAction(useRuntime().sync.pairing.leavePair);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        size="compact"
        label={t('pairing.cancelInvite.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('pairing.cancelInvite.title')}
          message={t('pairing.cancelInvite.message')}
          confirmLabel={t('pairing.cancelInvite.confirm')}
          cancelLabel={t('pairing.cancelInvite.keep')}
          isDestructive
          isPending={leavePair.isPending}
          onConfirm={leavePair.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
