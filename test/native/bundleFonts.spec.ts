import path from 'node:path';
import { expect, test } from '@playwright/test';
import { LANGUAGES } from '../../src/domain/languages';
import { getFontSet } from '../../src/theme/fonts';
import { listBundledModules, PLATFORMS } from './support/nativeExport';

const FONT_PATH = /\.(ttf|otf|woff2?)$/;

for (const platform of PLATFORMS) {
  test(`the ${platform} export holds exactly the fonts that the languages use`, () => {
    const expectedNames = LANGUAGES.flatMap((language) => Object.values(getFontSet(language)));

    const bundledNames = listBundledModules(platform)
      .filter((modulePath) => FONT_PATH.test(modulePath))
      .map((modulePath) => path.parse(modulePath).name);

    expect(new Set(bundledNames)).toEqual(new Set(expectedNames));
  });
}
