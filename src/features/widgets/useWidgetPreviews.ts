import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { LIFETIME_EXPIRES_AT } from '../../../contract/entitlement';
import type { PremiumGrants } from '../../domain/entitlement';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import { useTheme } from '../../hooks/useTheme';
import { useStartOfToday } from '../../hooks/useTime';
import { buildWidgetSnapshot } from '../../runtime/widgets/widgetSnapshot';
import { selectWidgetSources } from '../../runtime/widgets/widgetSources';
import type { WidgetSnapshot } from '../../services/Widgets';

const PREVIEW_GRANTS: PremiumGrants = {
  own: null,
  partner: { expiresAt: LIFETIME_EXPIRES_AT, confirmedAt: 0 },
};

/** Returns today's data with every widget unlocked, so that a free user sees what Premium adds. */
export function useWidgetPreviews(): WidgetSnapshot {
  const runtime = useRuntime();
  const sources = useAppStore(useShallow(() => selectWidgetSources(runtime)));
  const formatter = useFormatter();
  const themeId = useTheme().id;
  const startOfToday = useStartOfToday();
  return useMemo(
    () =>
      buildWidgetSnapshot({ ...sources, formatter, themeId, grants: PREVIEW_GRANTS }, startOfToday),
    [sources, formatter, themeId, startOfToday],
  );
}
