import type { Widgets, WidgetTimelineEntry } from '../../src/services/Widgets';

type Options = Partial<Pick<Widgets, 'timelineDayCount' | 'requestPin'>>;

export function createFakeWidgets({ timelineDayCount = 1, requestPin = null }: Options = {}) {
  const timelines: (readonly WidgetTimelineEntry[])[] = [];
  return {
    timelineDayCount,
    requestPin,
    timelines,
    async updateWidgets(timeline: readonly WidgetTimelineEntry[]) {
      timelines.push(timeline);
    },
  };
}
