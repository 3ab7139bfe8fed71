import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useIsPremium } from '../../../hooks/usePremium';
import { openPremium } from '../../premium/openPremium';
import { SnapSheet } from './SnapSheet';

export function SnapButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Camera}
        label={t('media.snap.title')}
        isDisabled={isDisabled}
        onPress={isPremium ? () => setIsSheetOpen(true) : openPremium}
      />
      {isSheetOpen && <SnapSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
