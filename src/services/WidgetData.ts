// iOS stores these values in UserDefaults, which rejects `null`. Absent text is an empty string.

/** An area that opens the app. */
export interface WidgetLink {
  url: string;
  accessibilityLabel: string;
}

/** A large number above its caption. */
export interface WidgetStatistic extends WidgetLink {
  value: string;
  caption: string;
}

export interface WidgetCountdown extends WidgetLink {
  emoji: string;
  title: string;
  /** The number of days, or "Today!", which has an empty `unit`. */
  value: string;
  unit: string;
}

export interface SmartContent extends WidgetLink {
  layout: 'smart';
  daysTogether: WidgetStatistic & { unit: string };
  /** The elapsed fraction of the year that ends at the next anniversary, from 0 to 1. */
  progress: number;
  label: string;
  title: string;
  daysAwayText: string;
  /** The whole content of the one-line Lock Screen size. */
  inlineText: string;
}

export interface CountdownContent extends WidgetCountdown {
  layout: 'countdown';
  label: string;
  dateText: string;
}

export interface ListContent extends WidgetLink {
  layout: 'list';
  label: string;
  /** Counts every upcoming plan, including those beyond `rows`. */
  countText: string;
  /** Soonest first. A layout draws as many as fit. */
  rows: WidgetCountdown[];
}

export interface BoardContent extends WidgetLink {
  layout: 'board';
  title: string;
  statistics: WidgetStatistic[];
}

export type WidgetMessageId = 'notSetUp' | 'noReunion' | 'noPlan' | 'locked' | 'expired';

export interface MessageContent extends WidgetLink {
  layout: 'message';
  messageId: WidgetMessageId;
  label: string;
  title: string;
  action: string;
}

export type WidgetContent =
  SmartContent | CountdownContent | ListContent | BoardContent | MessageContent;

/** Everything that a layout draws. All text is translated and formatted. */
export interface WidgetData {
  content: WidgetContent;
  /** The id of the active theme. */
  themeId: number;
}
