/**
 * Each name is also a Swift struct and a Java class. The operating system identifies a placed widget
 * by it, so renaming one removes that widget from users' home screens.
 */
export const WIDGET_NAMES = [
  'SmartWidget',
  'NextReunionWidget',
  'NextPlanWidget',
  'PlanListWidget',
  'BoardWidget',
] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

/** Two months. WidgetKit renders every entry in advance, within the extension's memory limit. */
export const IOS_TIMELINE_DAY_COUNT = 62;

export function isWidgetName(name: string): name is WidgetName {
  return WIDGET_NAMES.some((widgetName) => widgetName === name);
}

export function isWidgetLocked(name: WidgetName, isPremium: boolean): boolean {
  return !isPremium && name !== 'SmartWidget';
}
