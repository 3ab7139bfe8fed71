import { buildOwnGrant } from '../../test/fakes/premiumGrant';
import { DAY_MS } from './durations';
import { confirmGrant, getPremiumSource, isVerificationDue } from './entitlement';

const expiresAt = 10 * DAY_MS;
const own = buildOwnGrant({ expiresAt });

describe('getPremiumSource', () => {
  it('is locked without a grant', () => {
    expect(getPremiumSource({ own: null, partner: null }, 0)).toBeNull();
  });

  it('prefers the own grant to the partner grant', () => {
    expect(getPremiumSource({ own, partner: own }, 0)).toBe('own');
  });

  it('stays unlocked until 3 days after an unconfirmed expiry', () => {
    expect(getPremiumSource({ own, partner: null }, expiresAt + 3 * DAY_MS - 1)).toBe('own');
  });

  it('locks 3 days after an unconfirmed expiry', () => {
    expect(getPremiumSource({ own, partner: null }, expiresAt + 3 * DAY_MS)).toBeNull();
  });

  it('locks at a confirmed expiry', () => {
    const partner = { expiresAt, confirmedAt: expiresAt };

    expect(getPremiumSource({ own: null, partner }, expiresAt)).toBeNull();
  });
});

describe('isVerificationDue', () => {
  it('is false for a verified status before its expiry', () => {
    expect(isVerificationDue(own, own.storeStatus, 0)).toBe(false);
  });

  it.each([{ receipt: 'renewed' }, { premium: false }])(
    'is true after a change to %j',
    (fields) => {
      expect(isVerificationDue(own, { ...own.storeStatus, ...fields }, 0)).toBe(true);
    },
  );

  it('is true at an unconfirmed expiry', () => {
    expect(isVerificationDue(own, own.storeStatus, expiresAt)).toBe(true);
  });

  it.each([true, false])(
    'at a confirmed expiry, is %s like the premium of the store',
    (premium) => {
      const storeStatus = { ...own.storeStatus, premium };
      const expiredGrant = { ...own, storeStatus, confirmedAt: expiresAt };

      expect(isVerificationDue(expiredGrant, storeStatus, expiresAt)).toBe(premium);
    },
  );
});

describe('confirmGrant', () => {
  it('returns the previous grant when nothing would change', () => {
    expect(confirmGrant(own, expiresAt, DAY_MS)).toBe(own);
  });
});
