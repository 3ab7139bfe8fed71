import type { Page } from '@playwright/test';

/** Exports from the open Export screen and returns the path of the shared file. */
export async function exportStory(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my story' }).click();
  return (await download).path();
}

/** Picks the file at `filePath` on the open Import screen. */
export async function chooseImportFile(page: Page, filePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Choose (a|another) file/ }).click();
  await (await fileChooser).setFiles(filePath);
}
