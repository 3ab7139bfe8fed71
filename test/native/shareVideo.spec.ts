import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test, type Page } from '@playwright/test';
import type { ExportEvent, ExportType } from '../../src/runtime/share/exportJob';
import { buildCard } from '../cardBuilder';
import { EXPECTED_VIDEO_FORMAT, readPngFormat, readVideoFormat } from '../e2e/support/cardFiles';
import { listExportedFiles } from './support/nativeExport';

/** Puts the page, its script and its fonts in one directory, and returns the page's URL. */
function installDomBundle(): string {
  const filePaths = listExportedFiles('android').assetPaths.map((assetPath) => {
    // The export stores assets without an extension. The only ones that the page loads are fonts.
    const { name, ext } = path.parse(assetPath);
    const filePath = test.info().outputPath(name + (ext || '.ttf'));
    copyFileSync(assetPath, filePath);
    return filePath;
  });
  return pathToFileURL(filePaths.find((filePath) => filePath.endsWith('.html'))!).href;
}

/** Acts as the native side of Expo's bridge, and returns the exported file. */
async function runExportJob(page: Page, type: ExportType): Promise<Buffer> {
  const initialProps = {
    names: ['onPaint', 'onExportEvent'],
    props: { card: buildCard(), language: 'en', job: { id: 1, type, pixelWidth: 1080 } },
  };
  await page.addInitScript(
    (json) => {
      const bridge = { injectedObjectJson: () => json, postMessage: console.debug };
      Object.assign(window, { ReactNativeWebView: bridge });
    },
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
  );
  const [message] = await Promise.all([
    page.waitForEvent('console', {
      predicate: (candidate) => /"type":"(success|failure)"/.test(candidate.text()),
      timeout: 0,
    }),
    page.goto(installDomBundle()),
  ]);
  const event: ExportEvent = JSON.parse(message.text()).data.args[1];
  if (event.type !== 'success') throw new Error(`The job ended with ${JSON.stringify(event)}`);
  return Buffer.from(event.base64, 'base64');
}

test("the Android export's DOM bundle encodes the video", async ({ page }) => {
  const video = await runExportJob(page, 'video');

  expect(await readVideoFormat(video)).toEqual(EXPECTED_VIDEO_FORMAT);
});

test("the Android export's DOM bundle encodes the image", async ({ page }) => {
  const image = await runExportJob(page, 'image');

  expect(readPngFormat(image)).toEqual({ signature: 'PNG', width: 1080, height: 1920 });
});

test("the Android export's DOM bundle loads only the card's fonts", async ({ page }) => {
  await runExportJob(page, 'image');

  const families = await page.evaluate(() => [...document.fonts].map(({ family }) => family));

  expect(families.sort()).toEqual([
    'DMSans_600SemiBold',
    'Fraunces_600SemiBold',
    'Fraunces_600SemiBold_Italic',
  ]);
});
