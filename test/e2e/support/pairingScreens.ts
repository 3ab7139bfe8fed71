import { getButton } from './controls';
import type { Device } from './device';

export const UNKNOWN_CODE = '7KQM-2XWD-H9TB-R4NF-C6ZP-3V01';

/** Returns the 24 characters that the invitation screen shows. */
export async function readInvitationCode({ page }: Device) {
  const text = await page.getByRole('group', { name: /^Your code/ }).innerText();
  return text.replace(/\s/g, '');
}

export async function submitCode({ page }: Device, code: string) {
  await page.getByRole('textbox', { name: 'Pairing code' }).fill(code);
  await getButton(page, 'Join').tap();
}

/** Unpairs without using the screens. */
export function leavePair({ page }: Device) {
  return page.evaluate(() => window.twoglow.runtime.sync.pairing.leavePair());
}
