import { setTimeout } from 'node:timers/promises';
import { METRO_PORT } from '../preview/ports';
import { startPreviewServer } from '../preview/previewServer';
import { runWithEmulators } from './emulators';
import { EXPO_ENVIRONMENT } from './expoCli';
import { assertEmulatorPrerequisites } from './prerequisites';
import { runScript } from './runScript';

const POLL_INTERVAL_MS = 500;

function isMetroReady(): Promise<boolean> {
  return fetch(`http://localhost:${METRO_PORT}/status`).then(
    (response) => response.ok,
    () => false,
  );
}

async function printUrlWhenReady(previewUrl: string): Promise<void> {
  while (!(await isMetroReady())) await setTimeout(POLL_INTERVAL_MS);
  console.log(`\nTwoglow is running on two phones at ${previewUrl}\nPress Ctrl-C to stop.\n`);
}

runScript(async (cliArguments) => {
  assertEmulatorPrerequisites();
  const isLanEnabled = cliArguments.includes('--lan');
  void printUrlWhenReady(await startPreviewServer());
  console.log('Starting the Firebase emulators, then Metro');
  return runWithEmulators(
    `expo start dev --dev-client --port ${METRO_PORT} --host ${isLanEnabled ? 'lan' : 'localhost'}`,
    { isLanEnabled, environment: EXPO_ENVIRONMENT },
  );
});
