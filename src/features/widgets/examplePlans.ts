import type { TFunction } from 'i18next';
import type { DateTime } from 'luxon';
import type { Plan } from '../../domain/records';

const EXAMPLE_DEVICE_ID = 'example';
const EXAMPLES = [
  { kind: 'reunion', emoji: '✈️', daysAway: 12 },
  { kind: 'plan', emoji: '🏖️', daysAway: 26 },
] as const;

/** Builds the plans that a locked widget's preview shows. They are never stored. */
export function buildExamplePlans(startOfToday: DateTime, t: TFunction): Plan[] {
  return EXAMPLES.map(({ kind, emoji, daysAway }) => ({
    id: `example-${kind}`,
    type: 'plan',
    deviceId: EXAMPLE_DEVICE_ID,
    updatedAt: 0,
    data: {
      kind,
      emoji,
      title: t(`plans.form.placeholder.${kind}`),
      at: startOfToday.plus({ days: daysAway, hours: 18 }).toJSDate().toISOString(),
      tz: startOfToday.zone.name,
      shared: true,
      ownerDeviceId: EXAMPLE_DEVICE_ID,
      createdAt: 0,
    },
  }));
}
