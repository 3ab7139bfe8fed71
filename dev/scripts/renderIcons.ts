/** Renders the PNG files in assets/ from the logo. Run it with `npx tsx dev/scripts/renderIcons.ts`. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import { drawGlow } from '../../src/theme/art/glow';
import { createVerticalGradient } from '../../src/theme/art/gradients';
import { drawHeart } from '../../src/theme/art/heart';
import { drawLogo } from '../../src/theme/art/logo';
import { listSteps, traceRect, traceSparkle } from '../../src/theme/art/paths';
import { serializeSvg } from '../../src/theme/art/serializeSvg';
import { applyOpacity, fillPath, type Shape } from '../../src/theme/art/shapes';
import { DEFAULT_THEME } from '../../src/theme/themes';
import { getLaunchOptions } from './chromium';
import { ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');
const WHITE = '#FFFFFF';
const { accent, accentSecondary, gradientMiddle } = DEFAULT_THEME.colors;

const background: Shape[] = [
  fillPath(
    traceRect(-70, -70, 140, 140),
    createVerticalGradient(-70, 70, '#5A2C47', gradientMiddle),
  ),
  drawGlow(-22, 0, 62, accent, 0.22),
  drawGlow(22, 0, 62, accentSecondary, 0.14),
  fillPath(traceSparkle(42, -42, 5) + traceSparkle(-43, 42, 3.2), accentSecondary),
];

const colorLogo: Shape[] = [
  ...listSteps(7, 20, 24).flatMap((strokeWidth) =>
    applyOpacity(0.14 / strokeWidth, drawLogo(accent, accentSecondary, strokeWidth)),
  ),
  ...drawLogo(
    createVerticalGradient(-30, 30, '#FFA9B0', accent, '#F8647F'),
    createVerticalGradient(30, -30, '#FFDDA8', accentSecondary, '#FFA06B'),
  ),
  drawGlow(0, 0, 15, accent, 0.7),
  drawHeart(0, 0.4, 12, WHITE),
];

const whiteLogo: Shape[] = [...drawLogo(WHITE, WHITE, 6.5), drawHeart(0, 0.4, 12, WHITE)];

/** `extent` is the image's width in logo units. Android masks an adaptive icon to its middle 61%. */
const ICONS = [
  { fileName: 'icon.png', pixelSize: 1024, extent: 132, shapes: [...background, ...colorLogo] },
  { fileName: 'adaptive-icon.png', pixelSize: 1024, extent: 196, shapes: colorLogo },
  { fileName: 'monochrome-icon.png', pixelSize: 1024, extent: 196, shapes: whiteLogo },
  { fileName: 'notification-icon.png', pixelSize: 96, extent: 106, shapes: whiteLogo },
  { fileName: 'splash-icon.png', pixelSize: 1024, extent: 124, shapes: colorLogo },
];

async function renderIcons(): Promise<number> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    for (const { fileName, pixelSize, extent, shapes } of ICONS) {
      const page = await browser.newPage({ viewport: { width: pixelSize, height: pixelSize } });
      const bounds = { x: -extent / 2, y: -extent / 2, width: extent, height: extent };
      await page.setContent(`<body style="margin: 0">${serializeSvg(shapes, bounds)}</body>`);
      await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
    }
    return 0;
  } finally {
    await browser.close();
  }
}

runScript(renderIcons);
