import { buildMomentData, buildPlanData, buildRecord } from '../../test/builders';
import { buildFlower } from '../../test/partnerBuilders';
import { MAX_TIMESTAMP } from './recordData';
import {
  COUPLE_RECORD_ID,
  FINAL_UPDATED_AT,
  getNextUpdatedAt,
  recordVersionSchema,
} from './records';

const moment = buildRecord('moment', buildMomentData());

function buildCouple(startDate = '2024-05-02') {
  return buildRecord('couple', { startDate, includesToday: false }, { id: COUPLE_RECORD_ID });
}

describe('recordVersionSchema', () => {
  it.each([
    ['a couple', buildCouple()],
    ['a final tombstone', buildRecord('plan', null, { updatedAt: FINAL_UPDATED_AT })],
    ['an unknown time zone', buildRecord('plan', buildPlanData({ tz: 'Mars/Olympus_Mons' }))],
  ])('accepts %s', (_description, record) => {
    expect(recordVersionSchema.safeParse(record).success).toBe(true);
  });

  it.each([
    ['a startDate in year 0', buildCouple('0000-01-01')],
    ['a startDate in year 9999', buildCouple('9999-12-31')],
    ['a plan in year 9999', buildRecord('plan', buildPlanData({ at: '9999-12-31T23:59:00Z' }))],
    ['a sentAt at the limit of Date', buildFlower({ sentAt: 8.64e15 })],
    ['a live record at FINAL_UPDATED_AT', { ...moment, updatedAt: FINAL_UPDATED_AT }],
    ["another type under the couple's id", { ...moment, id: COUPLE_RECORD_ID }],
    ['a couple under another id', { ...buildCouple(), id: moment.id }],
    ["the couple's tombstone", { ...buildCouple(), data: null }],
  ])('rejects %s', (_description, record) => {
    expect(recordVersionSchema.safeParse(record).success).toBe(false);
  });

  it('accepts an edit of a version at MAX_TIMESTAMP', () => {
    const updatedAt = getNextUpdatedAt(0, MAX_TIMESTAMP);

    expect(recordVersionSchema.safeParse({ ...moment, updatedAt }).success).toBe(true);
  });
});
