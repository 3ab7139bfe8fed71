import type { Plan } from '../../src/domain/records';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/formatter';
import {
  buildWidgetSnapshot,
  generateWidgetTimeline,
} from '../../src/runtime/widgets/widgetSnapshot';
import type { WidgetSources } from '../../src/runtime/widgets/widgetSources';
import { buildPlanData, buildRecord, createDateTime, createRecordId } from '../builders';
import { createFakeLocalization } from '../fakes/fakeLocalization';
import { buildOwnGrant } from '../fakes/premiumGrant';

export const NO_GRANTS = { own: null, partner: null };

export function buildPlan(index: number, fields: Partial<Plan['data']> = {}): Plan {
  return buildRecord('plan', buildPlanData(fields), { id: createRecordId(index) });
}

/** 5 days after the default time. */
export const REUNION = buildPlan(1, {
  kind: 'reunion',
  title: 'Tokyo, at last',
  emoji: '✈️',
  at: '2027-01-14T09:00:00Z',
  tz: 'Asia/Tokyo',
});

/** A Premium couple on day 982 at the default time, with a reunion and two plans. */
export function buildWidgetSources(fields: Partial<WidgetSources> = {}): WidgetSources {
  const formatter = createFormatter('en', createFakeLocalization().getPreferences());
  return {
    couple: { startDate: '2024-05-02', includesToday: false },
    plans: [
      buildPlan(3),
      buildPlan(2, { title: 'Hot spring weekend', emoji: '♨️', at: '2027-01-23T09:00:00Z' }),
      REUNION,
    ],
    ownName: 'Mia',
    partnerName: 'Ren',
    grants: { own: buildOwnGrant(), partner: null },
    themeId: 0,
    language: 'en',
    formatter,
    t: createI18n('en', formatter.formatNumber).t,
    ...fields,
  };
}

export function buildSnapshot(fields: Partial<WidgetSources> = {}, now = createDateTime()) {
  return buildWidgetSnapshot(buildWidgetSources(fields), now);
}

/** Returns a snapshot for each state that a layout must draw. */
export function buildSnapshotsByState() {
  const [, expiredEntry] = generateWidgetTimeline(buildWidgetSources(), createDateTime(), 1);
  return {
    upcoming: buildSnapshot(),
    today: buildSnapshot({
      couple: { startDate: '2024-01-09', includesToday: false },
      plans: [
        buildPlan(1, { at: '2027-01-09T18:00:00Z', kind: 'reunion' }),
        buildPlan(2, { at: '2027-01-09T19:00:00Z' }),
      ],
    }),
    empty: buildSnapshot({ plans: [] }),
    locked: buildSnapshot({ grants: NO_GRANTS }),
    notSetUp: buildSnapshot({ couple: null }),
    expired: expiredEntry?.snapshot,
  };
}
