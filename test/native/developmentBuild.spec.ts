import { expect, test } from '@playwright/test';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../dev/scripts/paths';
import { listLibraryDirectories } from './support/androidManifests';

test('a development build links the same Android libraries as a release', () => {
  expect(listLibraryDirectories(DEV_DIRECTORY)).toEqual(listLibraryDirectories(ROOT_DIRECTORY));
});
