// The iOS adapter. On Android, Metro resolves widgets.android.ts instead.
import { createWidget } from 'expo-widgets';
import { IOS_TIMELINE_DAY_COUNT, WIDGET_NAMES } from '../../domain/widgets';
import { getWidgetTheme } from '../../features/widgets/layouts/widgetTheme';
import type { Widgets, WidgetTimelineEntry } from '../../services/Widgets';
import { renderIosLayout } from './iosLayout';

function updateWidgets(timeline: readonly WidgetTimelineEntry[]): Promise<void> {
  for (const name of WIDGET_NAMES) {
    // `createWidget` writes the layout to the app group, so it is not called at start-up.
    createWidget(name, renderIosLayout).updateTimeline(
      timeline.map(({ startsAt, snapshot }) => ({
        date: new Date(startsAt),
        props: { content: snapshot[name].content, colors: getWidgetTheme(snapshot[name]).colors },
      })),
    );
  }
  return Promise.resolve();
}

export const widgets: Widgets = {
  timelineDayCount: IOS_TIMELINE_DAY_COUNT,
  updateWidgets,
  requestPin: null,
};
