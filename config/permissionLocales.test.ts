import { LANGUAGES } from '../src/domain/languages';
import { buildPermissionLocales } from './permissionLocales';

const locales = buildPermissionLocales() as Record<string, { ios: Record<string, string> }>;

it('has a distinct camera prompt for each language', () => {
  const prompts = LANGUAGES.map((language) => locales[language]!.ios.NSCameraUsageDescription);

  expect(new Set(prompts).size).toBe(LANGUAGES.length);
});

it('has no quote or backslash, which prebuild would write unescaped', () => {
  const prompts = Object.values(locales).flatMap(({ ios }) => Object.values(ios));

  expect(prompts.join()).not.toMatch(/["\\]/);
});
