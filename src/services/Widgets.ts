import type { WidgetName } from '../domain/widgets';
import type { WidgetData } from './WidgetData';

/** The data of every widget at one time. */
export type WidgetSnapshot = Record<WidgetName, WidgetData>;

export interface WidgetTimelineEntry {
  /** Epoch milliseconds. The entry applies until the next one starts. */
  startsAt: number;
  snapshot: WidgetSnapshot;
}

export interface Widgets {
  /** How many days, today included, the platform must display without running the app's code. */
  timelineDayCount: number;
  /** Replaces the data of every widget. The first entry of `timeline` is the current one. */
  updateWidgets: (timeline: readonly WidgetTimelineEntry[]) => Promise<void>;
  /**
   * Opens the launcher's prompt to add a widget, and resolves to `false` if the launcher has no such
   * prompt. `null` on a platform that has none.
   */
  requestPin: ((name: WidgetName) => Promise<boolean>) | null;
}
