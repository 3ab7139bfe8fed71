// Removes Intl.PluralRules before createI18n is evaluated.
import '../../test/hermesSetup';
import { createI18n } from './createI18n';

it('installs the Intl.PluralRules polyfill', () => {
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
});

it.each([
  ['401 день', 'ru', 'countdown.dayCount', 401],
  ['22 дня', 'ru', 'countdown.dayCount', 22],
  ['111 дней', 'ru', 'countdown.dayCount', 111],
  ['21 lat', 'pl', 'targets.yearCount', 21],
  ['22 lata', 'pl', 'targets.yearCount', 22],
] as const)('prints "%s" without a native Intl.PluralRules', (expected, language, key, count) => {
  expect(createI18n(language, String).t(key, { count })).toBe(expected);
});

it.each([
  ['ko', 'D-7'],
  ['fr', 'J-7'],
  ['ja', 'あと7日'],
  ['zh-Hans', '还有7天'],
] as const)('uses the %s countdown form "%s"', (language, expected) => {
  expect(createI18n(language, String).t('targets.daysAway', { count: 7 })).toBe(expected);
});

it("evaluates only the active language's catalogue", async () => {
  jest.resetModules();
  const reloadedModule = await import('./createI18n');

  reloadedModule.createI18n('zh-Hans', String);

  const modulePaths = Object.keys(require.cache);
  expect(modulePaths.filter((modulePath) => modulePath.includes('locales'))).toEqual([
    require.resolve('./locales/zh-Hans.json'),
  ]);
});
