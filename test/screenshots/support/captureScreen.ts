import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from '../../../dev/scripts/paths';
import type { Device } from '../../e2e/support/device';
import { waitForStableLayout } from './stableLayout';

async function listSeriousFindings(page: Page): Promise<string[]> {
  // The app has no frames, so the scan needs no second page to merge results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) => nodes.map(({ html }) => `${id} (${help}): ${html}`));
}

/**
 * Saves `<sheetName>/<name>.png` and scans the screen for accessibility. A serious finding fails the
 * test without stopping it. `sheetName` names the contact sheet, and defaults to the spec's name.
 */
export async function captureScreen(
  { page }: Device,
  name: string,
  sheetName = path.basename(test.info().file, '.spec.ts'),
): Promise<void> {
  await page.evaluate(waitForStableLayout);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, sheetName, `${name}.png`) });
  expect.soft(await listSeriousFindings(page), `Accessibility findings in ${name}`).toEqual([]);
}
