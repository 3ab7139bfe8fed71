import type { TFunction } from 'i18next';
import type { WidgetName } from '../../domain/widgets';
import type { MessageContent, WidgetMessageId } from '../../services/WidgetData';
import { HOME_URL, PLANS_URL, PREMIUM_URL } from './widgetUrls';

const URL_BY_MESSAGE_ID: Record<WidgetMessageId, string> = {
  notSetUp: HOME_URL,
  noReunion: PLANS_URL,
  noPlan: PLANS_URL,
  locked: PREMIUM_URL,
  expired: HOME_URL,
};

/** A screen reader pauses at a line break in every language. */
export function joinAccessibilityLabels(labels: readonly string[]): string {
  return labels.join('\n');
}

export function buildMessageContent(
  name: WidgetName,
  messageId: WidgetMessageId,
  t: TFunction,
): MessageContent {
  const label = t(`widgets.label.${name}`);
  const title = t(`widgets.message.${messageId}.title`);
  const action = t(`widgets.message.${messageId}.action`);
  return {
    layout: 'message',
    messageId,
    label,
    title,
    action,
    url: URL_BY_MESSAGE_ID[messageId],
    accessibilityLabel: joinAccessibilityLabels([label, title, action]),
  };
}
