import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { playHaptic } from '../../components/haptics';
import { isKeepActivity, PARTNER_PATH } from '../../domain/activity';
import { useRuntime } from '../../hooks/useRuntime';
import { ActivityBanner } from './overlays/ActivityBanner';
import { HeartRain } from './overlays/HeartRain';
import { MatchDialog } from './overlays/MatchDialog';

function CelebrationOverlay() {
  const { celebrations } = useRuntime().notifier;
  const celebration = useStore(celebrations);

  useEffect(() => {
    if (celebration) playHaptic('success');
  }, [celebration]);

  if (!celebration) return null;
  if (celebration.kind === 'heartRain')
    return <HeartRain onFinish={celebrations.finishCelebration} />;
  const { field, value } = celebration;
  return <MatchDialog field={field} value={value} onClose={celebrations.finishCelebration} />;
}

function BannerOverlay() {
  const { banner, dismissBanner } = useRuntime().notifier;
  const summary = useStore(banner);
  const pathname = usePathname();
  // A new item appears at the top of the feed, but a keep changes an item that may be out of view.
  const isShownByFeed =
    pathname === PARTNER_PATH && summary !== null && !isKeepActivity(summary.kind);

  useEffect(() => {
    if (isShownByFeed) dismissBanner();
  }, [isShownByFeed, summary, dismissBanner]);

  if (!summary || isShownByFeed) return null;
  return <ActivityBanner summary={summary} onDismiss={dismissBanner} />;
}

/** Shows the partner's activity over whichever screen is open. */
export function PartnerOverlays() {
  return (
    <>
      <CelebrationOverlay />
      <BannerOverlay />
    </>
  );
}
