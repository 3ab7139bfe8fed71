import { appendArguments, runWithEmulators } from './emulators';
import { exportWebBuild } from './expoCli';
import { DEV_DIRECTORY, WEB_BUILD_DIRECTORY } from './paths';
import { assertEmulatorPrerequisites } from './prerequisites';

/** Runs a Playwright project on a new web build and the emulators. Returns the exit code. */
export async function runBrowserProject(
  projectName: 'e2e' | 'screenshots' | 'bench',
  playwrightArguments: string[],
): Promise<number> {
  assertEmulatorPrerequisites();
  await exportWebBuild(DEV_DIRECTORY, WEB_BUILD_DIRECTORY);
  const command = appendArguments(`playwright test --project=${projectName}`, playwrightArguments);
  return runWithEmulators(command);
}
