import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from './chromium';

const STYLES = `
  body { display: inline-grid; grid-template-columns: repeat(5, max-content); margin: 0;
    padding: 12px; background: #0c090d; color: #bbacb4; font: 16px sans-serif }
  figure { margin: 12px; text-align: center }
  img { display: block; margin-bottom: 10px; border-radius: 28px; outline: 1px solid #3d3340 }`;

function renderFigure(filePath: string): string {
  const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<figure><img srcset="${source} 2x">${path.basename(filePath, '.png')}</figure>`;
}

/** Writes `<name>.png` beside each subdirectory `<name>` of `screenshotDirectory`. */
export async function renderContactSheets(screenshotDirectory: string): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage();
  for (const entry of readdirSync(screenshotDirectory, { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const directory = path.join(screenshotDirectory, entry.name);
    const figures = readdirSync(directory).map((name) => renderFigure(path.join(directory, name)));
    await page.setContent(`<!doctype html><style>${STYLES}</style>${figures.join('')}`);
    await page.locator('body').screenshot({ path: `${directory}.png` });
  }
  await browser.close();
}
