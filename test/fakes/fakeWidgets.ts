import type { Widgets, WidgetTimelineEntry } from '../../src/services/Widgets';

type Options = Partial<Pick<Widgets, 'timelineDayCount' | 'requestPin'>>;

/** Records each timeline, and selects its entries by time as the operating system does. */
export function createFakeWidgets({ timelineDayCount = 1, requestPin = null }: Options = {}) {
  const timelines: (readonly WidgetTimelineEntry[])[] = [];
  return {
    timelineDayCount,
    requestPin,
    timelines,
    async updateWidgets(timeline: readonly WidgetTimelineEntry[]) {
      timelines.push(timeline);
    },
    getSnapshotAt: (nowMs: number) =>
      timelines.at(-1)?.findLast(({ startsAt }) => startsAt <= nowMs)?.snapshot,
  };
}
