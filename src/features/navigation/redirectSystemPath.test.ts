import { redirectSystemPath } from './redirectSystemPath';

it.each(['twoglow://invite', 'twoglow:///invite?source=web'])(
  'redirects %s to /partner',
  (path) => {
    expect(redirectSystemPath({ path })).toBe('/partner');
  },
);

it.each(['twoglow://pair#invite', 'twoglow://plans'])('keeps %s', (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});
