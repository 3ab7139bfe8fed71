import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { isWidgetName } from '../../domain/widgets';
import type { WidgetUpdater } from '../../runtime/widgets/widgetUpdater';
import { renderAndroidLayout } from './androidLayout';

/**
 * Registers the headless task that Android runs when a widget is added or resized, and at each
 * `updatePeriodMillis`. iOS never runs it.
 */
export function registerAndroidWidgetHandler({ loadSnapshot }: WidgetUpdater): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    const { widgetName } = widgetInfo;
    if (widgetAction === 'WIDGET_DELETED' || !isWidgetName(widgetName)) return;
    const snapshot = await loadSnapshot();
    renderWidget(renderAndroidLayout(snapshot[widgetName], widgetInfo));
  });
}
