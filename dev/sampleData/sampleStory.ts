import { DateTime } from 'luxon';
import type { AppStore, StoreServices } from '../../src/store/appStore';
import { completeOnboarding, type Names } from '../../src/store/coupleActions';

const DAYS_TOGETHER = 982;
const PLAN_AGE_DAYS = 30;
const PLAN_HOUR = 18;

const MOMENTS = [
  { title: 'The long coffee', emoji: '☕', daysAfterStart: 0 },
  { title: 'First trip', emoji: '🚲', daysAfterStart: 100 },
  { title: 'Met the parents', emoji: '🎄', daysAfterStart: 236 },
  { title: 'Blossoms in Kyoto', emoji: '🌸', daysAfterStart: 336 },
  { title: 'A key of your own', emoji: '🔑', daysAfterStart: 506 },
  { title: 'You said yes', emoji: '💍', daysAfterStart: 803 },
];

const PLANS = [
  { title: 'Tokyo, at last', emoji: '✈️', daysAway: 5, kind: 'reunion', tz: 'Asia/Tokyo' },
  { title: 'Hot spring weekend', emoji: '♨️', daysAway: 14 },
  { title: 'Birthday surprise', emoji: '🎁', daysAway: 33, shared: false },
  { title: 'Concert night', emoji: '🎻', daysAway: 56 },
  { title: 'Midnight video call', emoji: '🥂', daysAway: -9 },
  { title: 'Film night', emoji: '🍿', daysAway: -22 },
] as const;

export interface SampleOptions {
  /** `couple` completes onboarding, `story` adds moments, and `full` adds plans too. */
  data: 'couple' | 'story' | 'full';
  names?: Names;
  startDate?: string;
}

/** Saves the story of Mia and Ren, with dates relative to today. */
export async function addSampleData(
  store: AppStore,
  { clock }: StoreServices,
  options: SampleOptions,
): Promise<void> {
  const timeZone = clock.getTimeZone();
  const startOfToday = DateTime.fromMillis(clock.getNowMs(), { zone: timeZone }).startOf('day');
  const deviceId = store.getDeviceId();
  const {
    data,
    names = { ownName: 'Mia', partnerName: 'Ren' },
    startDate = getStoryDate(0),
  } = options;

  function getStoryDate(daysAfterStart: number): string {
    return startOfToday.plus({ days: daysAfterStart - DAYS_TOGETHER }).toFormat('yyyy-MM-dd');
  }

  await completeOnboarding(store, { startDate, includesToday: false }, names, timeZone);
  if (data === 'couple') return;

  for (const { daysAfterStart, ...fields } of MOMENTS) {
    const date = getStoryDate(daysAfterStart);
    await store.createRecord('moment', { ...fields, date, createdBy: deviceId });
  }
  if (data === 'story') return;

  for (const { daysAway, ...fields } of PLANS) {
    const plan = { kind: 'plan' as const, shared: true, tz: timeZone, ...fields };
    const planTime = startOfToday
      .plus({ days: daysAway })
      .set({ hour: PLAN_HOUR })
      .setZone(plan.tz, { keepLocalTime: true });
    await store.createRecord('plan', {
      ...plan,
      at: planTime.toJSDate().toISOString(),
      ownerDeviceId: deviceId,
      createdAt: startOfToday.minus({ days: PLAN_AGE_DAYS }).toMillis(),
    });
  }
}
