import { IANAZone } from 'luxon';
import { createDateTime } from '../../test/builders';
import { findSupportedTimeZone, getRemoteTime, getTimeZoneCity } from './timeZones';

afterEach(() => {
  jest.restoreAllMocks();
  IANAZone.resetCache();
});

it('falls back to the former name of a zone that the device rejects', () => {
  jest.spyOn(IANAZone, 'isValidZone').mockImplementation((name) => name !== 'Asia/Kolkata');

  expect(findSupportedTimeZone('Asia/Kolkata')).toBe('Asia/Calcutta');
});

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Europe/Kiev', 'Kyiv'],
  ['UTC', 'UTC'],
])('names the city of %s', (timeZone, expected) => {
  expect(getTimeZoneCity(timeZone)).toBe(expected);
});

it.each([
  ['Asia/Tokyo', 480],
  ['Asia/Kathmandu', 285],
  ['America/New_York', -360],
])('measures the offset from Berlin to %s', (timeZone, expected) => {
  expect(getRemoteTime(createDateTime(), timeZone)?.offsetMinutes).toBe(expected);
});

it('has no remote time for a zone with the same offset', () => {
  expect(getRemoteTime(createDateTime(), 'Europe/Paris')).toBeNull();
});

it('has no remote time for an unknown zone', () => {
  expect(getRemoteTime(createDateTime(), 'Mars/Olympus')).toBeNull();
});
