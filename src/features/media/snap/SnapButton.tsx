import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { useIsPremium } from '../../../hooks/usePremium';
import { SnapSheet } from './SnapSheet';

export function SnapButton() {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Camera}
        label={t('media.snap.title')}
        onPress={() => (isPremium ? setIsSheetOpen(true) : router.push('/premium'))}
      />
      {isSheetOpen && <SnapSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
