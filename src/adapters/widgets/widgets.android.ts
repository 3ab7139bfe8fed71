import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';
import { WIDGET_NAMES } from '../../domain/widgets';
import type { Widgets } from '../../services/Widgets';
import { renderAndroidLayout } from './androidLayout';

export const widgets: Widgets = {
  // The headless handler computes each later day.
  timelineDayCount: 1,

  async updateWidgets([currentEntry]) {
    if (!currentEntry) throw new RangeError('timeline must not be empty');
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (size) => renderAndroidLayout(currentEntry.snapshot[widgetName], size),
      });
    }
  },

  requestPin: (widgetName) => requestPinWidget({ widgetName }),
};
