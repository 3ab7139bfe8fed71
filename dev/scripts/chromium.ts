import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** In order of preference. The headless shell uses the least CPU time and memory. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

const ENABLED_FEATURES = [
  // Turns off the rasterisation of offscreen tiles. Chromium 156 deadlocks when such a tile becomes
  // visible while it is being rasterised, as happens when a sheet opens.
  'SmallerInterestArea:size_in_pixels/0',
  // Playwright's own, which a second `--enable-features` would otherwise replace.
  'CDPScreenshotNewSurface',
  'SkipListAccountsWithoutGaiaCookies',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `PATH has none of ${COMMAND_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

/** Options for the installed Chromium, limited to loopback, with a fake camera and microphone. */
export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      `--enable-features=${ENABLED_FEATURES.join(',')}`,
      '--no-first-run',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
    ],
  };
}
