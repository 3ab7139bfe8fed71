import { createStore } from 'zustand/vanilla';
import { getActivityPath, type ActivityKind, type ActivitySummary } from '../../domain/activity';
import { MINUTE_MS } from '../../domain/durations';
import { describeActivity } from '../../i18n/activityText';
import type { Observable } from '../../store/Observable';
import { selectPartnerName } from '../../store/selectors';
import type { RuntimeCore } from '../runtimeCore';

/** The minimum time between two notifications of one kind. Later events only raise the badge. */
const NOTIFICATION_INTERVAL_MS = MINUTE_MS;

/** In the foreground, a match has a celebration instead of a banner. */
const KINDS_WITHOUT_BANNER: readonly ActivityKind[] = ['moodMatch', 'cravingMatch'];

export interface ActivityPresenter {
  /** There is one banner, which later activities update. */
  banner: Observable<ActivitySummary | null>;
  dismissBanner: () => void;
  /** Shows the banner in the foreground, and one notification for each summary otherwise. */
  presentSummaries: (summaries: readonly ActivitySummary[]) => Promise<void>;
}

export function createActivityPresenter({
  services,
  store,
  locale,
}: RuntimeCore): ActivityPresenter {
  const { setState: setBanner, ...banner } = createStore<ActivitySummary | null>(() => null);
  const notifiedAtByKind = new Map<ActivityKind, number>();

  function showBanner(summary: ActivitySummary): void {
    if (KINDS_WITHOUT_BANNER.includes(summary.kind)) return;
    // A tap carries no content, so it does not replace the banner of another kind.
    const visibleKind = banner.getState()?.kind ?? 'tap';
    if (summary.kind !== 'tap' || visibleKind === 'tap') setBanner(summary, true);
  }

  async function showNotification(summary: ActivitySummary): Promise<void> {
    const nowMs = services.clock.getNowMs();
    const notifiedAt = notifiedAtByKind.get(summary.kind) ?? 0;
    if (Math.abs(nowMs - notifiedAt) < NOTIFICATION_INTERVAL_MS) return;
    notifiedAtByKind.set(summary.kind, nowMs);
    await services.notifications.presentNotification({
      id: `activity-${summary.kind}`,
      path: getActivityPath(summary),
      ...describeActivity(summary, selectPartnerName(store), locale.i18n.t),
    });
  }

  return {
    banner,
    dismissBanner: () => setBanner(null, true),
    async presentSummaries(summaries) {
      if (services.lifecycle.isForeground()) summaries.forEach(showBanner);
      else await Promise.all(summaries.map(showNotification));
    },
  };
}
