import { useRouter } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SpriteLayer } from '../../components/art/SpriteLayer';
import { Button } from '../../components/Button';
import { Entrance } from '../../components/Entrance';
import { FeaturedCard } from '../../components/FeaturedCard';
import { playHaptic } from '../../components/haptics';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useTheme } from '../../hooks/useTheme';
import { selectCouple, selectOwnName, selectPartnerName } from '../../store/selectors';
import { listCelebrationConfetti } from '../../theme/art/particles';
import { SCENE_BOUNDS } from '../../theme/art/sceneLayout';
import { PairingLayout } from './PairingLayout';
import { useDismissNotice } from './usePairing';

function Confetti() {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const sprites = useMemo(() => listCelebrationConfetti(theme), [theme]);
  return <SpriteLayer sprites={sprites} scale={width / SCENE_BOUNDS.width} />;
}

function CoupleCard() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const couple = useAppStore(selectCouple);
  const ownName = useAppStore(selectOwnName);
  const partnerName = useAppStore(selectPartnerName);
  return (
    <FeaturedCard>
      <Text variant="heading" align="center">
        {ownName && partnerName
          ? t('common.coupleNames', { ownName, partnerName })
          : t('pairing.success.withoutNames')}
      </Text>
      {couple && (
        <Text variant="callout" tone="muted" align="center">
          {t('pairing.success.since', { date: formatDate(couple.startDate, 'full') })}
        </Text>
      )}
    </FeaturedCard>
  );
}

export function PairingSuccess() {
  const { t } = useTranslation();
  const router = useRouter();
  const finishPairing = useDismissNotice(() => router.dismissTo('/partner'));

  useEffect(() => playHaptic('success'), []);
  useAnnouncement(t('pairing.notices.paired.title'));

  return (
    <PairingLayout
      isCentered
      rings="joined"
      headline={t('pairing.success.headline')}
      message={t('pairing.notices.paired.message')}
      background={<Confetti />}
      header={<ScreenHeader navigation="close" onNavigate={finishPairing.run} />}
      footer={<Button label={t('pairing.success.continue')} onPress={finishPairing.run} />}
    >
      <Entrance index={6}>
        <CoupleCard />
      </Entrance>
    </PairingLayout>
  );
}
