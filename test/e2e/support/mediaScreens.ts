import { expect, type Page } from '@playwright/test';
import { getButton } from './controls';
import { startTouch } from './gestures';

export function getSnapImage(page: Page) {
  return page.getByRole('img', { name: 'Snap', exact: true });
}

/** Call it before the file chooser opens. */
export async function answerFileChooser(page: Page, jpeg: Buffer) {
  const chooser = await page.waitForEvent('filechooser');
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: jpeg });
}

/** The snap sheet must be open. */
export async function choosePhoto(page: Page, jpeg: Buffer) {
  await Promise.all([answerFileChooser(page, jpeg), getButton(page, 'Choose a photo').tap()]);
}

export async function sendSnap(page: Page, jpeg: Buffer) {
  await getButton(page, 'Send a snap').tap();
  await choosePhoto(page, jpeg);
  await getButton(page, 'Send snap').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Resolves once the viewing period has started. */
export async function openNewSnap(page: Page) {
  await getButton(page, /New snap/).tap();
  await expect(page.getByRole('timer')).toBeVisible();
}

/** Holds the record button until the timer shows at least two seconds. */
export async function startVoiceNote(page: Page) {
  const touch = await startTouch(getButton(page, 'Record a voice note'));
  await expect(page.getByRole('timer')).toHaveText(/^0:(?!00|01)/);
  return touch;
}

export function listMediaFiles(page: Page) {
  return page.evaluate(async () => {
    const { files } = window.twoglow.runtime.services;
    return [...(await files.listFileNames('temporary')), ...(await files.listFileNames('kept'))];
  });
}
