import { parseFirebaseSettings } from './firebaseSettings';

const SETTINGS = { apiKey: 'key', appId: '1:2:web:3', projectId: 'demo-twoglow' };

it('returns complete settings', () => {
  expect(parseFirebaseSettings({ firebase: SETTINGS, router: {} })).toEqual(SETTINGS);
});

it.each([
  ['no extra', undefined],
  ['unset variables', { firebase: {} }],
  ['an empty apiKey', { firebase: { ...SETTINGS, apiKey: '' } }],
  ['a malformed projectId', { firebase: { ...SETTINGS, projectId: 'My Project' } }],
])('returns null for %s', (_, extra) => {
  expect(parseFirebaseSettings(extra)).toBeNull();
});
