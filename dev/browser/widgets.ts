import type { Widgets } from '../../src/services/Widgets';

/** A browser has no home screen. The gallery at `/widgets` draws the same data. */
export const widgets: Widgets = {
  timelineDayCount: 1,
  updateWidgets: () => Promise.resolve(),
  requestPin: null,
};
