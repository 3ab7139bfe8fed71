import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { LIFETIME_EXPIRES_AT } from '../../../contract/entitlement';
import type { PremiumGrants } from '../../domain/entitlement';
import { isWidgetLocked, WIDGET_NAMES, type WidgetName } from '../../domain/widgets';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useIsPremium } from '../../hooks/usePremium';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { useStartOfToday } from '../../hooks/useTime';
import { buildWidgetSnapshot } from '../../runtime/widgets/widgetSnapshot';
import { selectWidgetSources } from '../../runtime/widgets/widgetSources';
import type { WidgetData } from '../../services/WidgetData';
import { buildExamplePlans } from './examplePlans';

const PREVIEW_GRANTS: PremiumGrants = {
  own: null,
  partner: { expiresAt: LIFETIME_EXPIRES_AT, confirmedAt: 0 },
};

export interface WidgetPreviewData {
  name: WidgetName;
  data: WidgetData;
  /** True for a locked widget for which the user has no plans. */
  isExample: boolean;
}

/** Returns today's data with every widget unlocked, so that a free user sees what Premium adds. */
export function useWidgetPreviews(): WidgetPreviewData[] {
  const runtime = useRuntime();
  const sources = useAppStore(useShallow(() => selectWidgetSources(runtime)));
  const formatter = useFormatter();
  const themeId = useTheme().id;
  const startOfToday = useStartOfToday();
  const isPremium = useIsPremium();

  return useMemo(() => {
    const unlockedSources = { ...sources, formatter, themeId, grants: PREVIEW_GRANTS };
    const exampleSources = {
      ...unlockedSources,
      plans: buildExamplePlans(startOfToday, sources.t),
    };
    const snapshot = buildWidgetSnapshot(unlockedSources, startOfToday);
    const exampleSnapshot = buildWidgetSnapshot(exampleSources, startOfToday);
    return WIDGET_NAMES.map((name) => {
      const isEmpty = snapshot[name].content.layout === 'message';
      const isExample = isEmpty && isWidgetLocked(name, isPremium);
      return { name, isExample, data: isExample ? exampleSnapshot[name] : snapshot[name] };
    });
  }, [sources, formatter, themeId, startOfToday, isPremium]);
}
