import { statSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { listExportedFiles } from './support/nativeExport';

const MAX_MEGABYTES = 9.27;

function sumMegabytes(filePaths: string[]): number {
  return filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0) / 1e6;
}

test(`the Android bytecode and assets total less than ${MAX_MEGABYTES} MB`, () => {
  const { bundlePath, assetPaths } = listExportedFiles('android');
  test.skip(!bundlePath.endsWith('.hbc'), 'This platform has no Hermes compiler');

  const bytecodeSize = sumMegabytes([bundlePath]);
  const assetSize = sumMegabytes(assetPaths);

  console.log(`Android: bytecode ${bytecodeSize.toFixed(2)} MB, assets ${assetSize.toFixed(2)} MB`);
  expect(bytecodeSize + assetSize).toBeLessThan(MAX_MEGABYTES);
});
