import type { WidgetFamily } from 'expo-widgets';
import type { WidgetName } from '../../src/domain/widgets';

export const IOS_FAMILIES_BY_NAME: Record<WidgetName, WidgetFamily[]> = {
  SmartWidget: [
    'systemSmall',
    'systemMedium',
    'accessoryCircular',
    'accessoryRectangular',
    'accessoryInline',
  ],
  NextReunionWidget: ['systemSmall'],
  NextPlanWidget: ['systemSmall'],
  PlanListWidget: ['systemMedium', 'systemLarge'],
  BoardWidget: ['systemMedium'],
};
