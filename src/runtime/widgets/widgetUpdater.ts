import { shallow } from 'zustand/vanilla/shallow';
import { createSerialQueue } from '../../async/serialQueue';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import { yieldToEventLoop } from '../../async/yieldToEventLoop';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { WidgetSnapshot, WidgetTimelineEntry } from '../../services/Widgets';
import { selectIsPremium } from '../../store/selectors';
import type { RuntimeCore } from '../runtimeCore';
import { buildWidgetSnapshot, generateWidgetTimeline } from './widgetSnapshot';
import { selectWidgetSources } from './widgetSources';

/** Exceeds the animations that follow a save or the first frame. */
export const WIDGET_DEBOUNCE_MS = 1000;

export interface WidgetUpdater {
  /** Refreshes the widgets after each change of their inputs. All rows must be loaded. */
  startWidgetUpdates: () => Unsubscribe;
  /** Resolves when the widgets have the current data. A failure is logged, not thrown. */
  refreshWidgets: () => Promise<void>;
  /** Builds the current data from storage. The runtime need not be started. */
  loadSnapshot: () => Promise<WidgetSnapshot>;
}

/** Returns to the event loop after each entry, so that a long timeline does not block input. */
async function collectEntries(
  entries: Iterable<WidgetTimelineEntry>,
): Promise<WidgetTimelineEntry[]> {
  const timeline = [];
  for (const entry of entries) {
    timeline.push(entry);
    await yieldToEventLoop();
  }
  return timeline;
}

export function createWidgetUpdater(core: RuntimeCore): WidgetUpdater {
  const { store, time, locale } = core;
  const { widgets, lifecycle, logger } = core.services;
  const runSerially = createSerialQueue();
  let publishedInputs: object | null = null;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  function selectTimeInputs(): object {
    const { now, startOfToday } = time.getState();
    return { startOfToday, isPremium: selectIsPremium(store, now.toMillis()) };
  }

  async function loadInputs(): Promise<void> {
    await store.openStore();
    await store.records.loadAllRows();
    time.refreshTime();
  }

  async function publishTimeline(): Promise<void> {
    await loadInputs();
    const sources = selectWidgetSources(core);
    const inputs = { ...sources, ...selectTimeInputs() };
    // iOS limits the number of widget reloads that a background app can request per day.
    if (shallow(inputs, publishedInputs)) return;
    const { now } = time.getState();
    const entries = generateWidgetTimeline(sources, now, widgets.timelineDayCount);
    // Android's one-day timeline must use no timer, because timers are suspended in the background.
    const timeline = widgets.timelineDayCount > 1 ? await collectEntries(entries) : [...entries];
    await widgets.updateWidgets(timeline);
    publishedInputs = inputs;
  }

  function refreshWidgets(): Promise<void> {
    clearTimeout(debounceTimer);
    return runSerially(publishTimeline).catch((error: unknown) =>
      logger.logError('Failed to update the widgets', error),
    );
  }

  /** Widgets are visible while the app is in the background, where timers are suspended. */
  function scheduleRefresh(): void {
    clearTimeout(debounceTimer);
    if (lifecycle.isForeground()) {
      debounceTimer = setTimeout(() => void refreshWidgets(), WIDGET_DEBOUNCE_MS);
    } else {
      void refreshWidgets();
    }
  }

  return {
    refreshWidgets,

    startWidgetUpdates: () =>
      combineUnsubscribes([
        // These listeners read no rows, so a save costs the same however many plans exist.
        store.subscribe(scheduleRefresh),
        locale.subscribe(scheduleRefresh),
        observeInputs([time], selectTimeInputs, scheduleRefresh),
        lifecycle.subscribeToForeground(scheduleRefresh),
        () => clearTimeout(debounceTimer),
      ]),

    async loadSnapshot() {
      await loadInputs();
      return buildWidgetSnapshot(selectWidgetSources(core), time.getState().now);
    },
  };
}
