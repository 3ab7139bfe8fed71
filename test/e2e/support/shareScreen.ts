import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';

export async function waitForPreview(page: Page, description: string | RegExp = /^Preview/) {
  await expect(page.getByRole('img', { name: description })).toHaveAttribute('aria-busy', 'false');
}

export function tapVideoButton(page: Page): Promise<void> {
  return page.getByRole('button', { name: '10 s video', exact: true }).tap();
}

/** Taps `buttonName` and returns the shared file, which also stays in the test's output directory. */
export async function exportCard(page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 0 }),
    page.getByRole('button', { name: buttonName, exact: true }).tap(),
  ]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return readFile(filePath);
}

export async function removeEncoder(page: Page): Promise<void> {
  await page.evaluate(() => Reflect.deleteProperty(window, 'VideoEncoder'));
}

export function stubFailingEncoder(page: Page): Promise<void> {
  return page.evaluate(() => {
    VideoEncoder.prototype.encode = () => {
      throw new DOMException('The encoder failed', 'EncodingError');
    };
  });
}

/** The encoder's queue is full and never drains. */
export function stubStalledEncoder(page: Page): Promise<void> {
  return page.evaluate(() => {
    VideoEncoder.prototype.encode = () => undefined;
    Object.defineProperty(VideoEncoder.prototype, 'encodeQueueSize', { value: Infinity });
  });
}

export function limitEncoderTo720p(page: Page): Promise<void> {
  return page.evaluate(() => {
    VideoEncoder.isConfigSupported = async (config) => ({ config, supported: config.width <= 720 });
  });
}
