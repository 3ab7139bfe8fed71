import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { playHaptic } from '../../components/haptics';
import {
  getActivityPath,
  isKeepActivity,
  PARTNER_PATH,
  type ActivitySummary,
} from '../../domain/activity';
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
  if (celebration.kind === 'heartRain') {
    return <HeartRain onFinish={celebrations.finishCelebration} />;
  }
  const { field, value } = celebration;
  return <MatchDialog field={field} value={value} onClose={celebrations.finishCelebration} />;
}

function isActivityOnScreen(summary: ActivitySummary, pathname: string): boolean {
  // A keep changes an item that may be out of view.
  if (isKeepActivity(summary.kind)) return false;
  return pathname === PARTNER_PATH || pathname === getActivityPath(summary);
}

function BannerOverlay() {
  const { banner, dismissBanner } = useRuntime().notifier;
  const summary = useStore(banner);
  const pathname = usePathname();
  const isRedundant = summary !== null && isActivityOnScreen(summary, pathname);

  useEffect(() => {
    if (isRedundant) dismissBanner();
  }, [isRedundant, summary, dismissBanner]);

  if (!summary || isRedundant) return null;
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
