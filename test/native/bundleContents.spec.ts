import { expect, test } from '@playwright/test';
import { listBundledModules, PLATFORMS } from './support/nativeExport';

const NON_PRODUCTION_PATH = /^(dev|test|bench|functions)\/|\.test\.tsx?$/;

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds the production entry`, () => {
    expect(listBundledModules(platform)).toContain('index.tsx');
  });

  test(`the ${platform} bundle holds no development, test or server code`, () => {
    const modulePaths = listBundledModules(platform);

    expect(modulePaths.filter((modulePath) => NON_PRODUCTION_PATH.test(modulePath))).toEqual([]);
  });

  // Auth and both Firestore SDKs find each other through this module's registry.
  test(`the ${platform} bundle holds one build of @firebase/app`, () => {
    const modulePaths = listBundledModules(platform);

    expect(modulePaths.filter((modulePath) => modulePath.includes('@firebase/app/'))).toHaveLength(
      1,
    );
  });
}
