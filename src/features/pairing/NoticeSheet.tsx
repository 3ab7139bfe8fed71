import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import type { PairingNotice } from '../../store/pairingState';
import { PairingRings } from './PairingRings';
import { useDismissNotice } from './usePairing';

export function NoticeSheet({ notice }: { notice: Exclude<PairingNotice, 'inviteExpired'> }) {
  const { t } = useTranslation();
  const hasRings = !useIsCompactLayout() && notice === 'paired';
  const dismissNotice = useDismissNotice();
  // The sheet closes even if storage refuses the dismissal.
  const [isClosed, setIsClosed] = useState(false);
  if (isClosed) return null;

  function closeSheet(): void {
    setIsClosed(true);
    dismissNotice.run();
  }

  function confirmNotice(): void {
    closeSheet();
    if (notice === 'credentialsMissing') router.navigate('/partner');
  }

  return (
    <Sheet
      title={t(`pairing.notices.${notice}.title`)}
      onClose={closeSheet}
      footer={<Button label={t('common.continue')} onPress={confirmNotice} />}
    >
      {hasRings && <PairingRings state="joined" />}
      <Text tone="muted" align={hasRings ? 'center' : 'left'}>
        {t(`pairing.notices.${notice}.message`)}
      </Text>
    </Sheet>
  );
}
