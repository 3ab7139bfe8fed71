import { createRecordId } from '../../../test/builders';
import { buildPairingLink } from '../../domain/pairingCode';
import { getCountdownUrl, PLANS_URL, PREMIUM_URL } from '../../runtime/widgets/widgetUrls';
import { redirectSystemPath } from './redirectSystemPath';

it.each([
  'twoglow://invite',
  'twoglow://./invite',
  'twoglow://countdown/../invite',
  'app.twoglow://invite',
  'twoglow://expo-development-client/?url=twoglow://invite',
])('redirects %s to Home', (path) => {
  expect(redirectSystemPath({ path })).toBe('/');
});

it.each([
  ['pairing', buildPairingLink('A'.repeat(24))],
  ['plans', PLANS_URL],
  ['Premium', PREMIUM_URL],
  ['countdown', getCountdownUrl(createRecordId())],
])('keeps a %s link', (_name, path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});
