import { mkdirSync, rmSync } from 'node:fs';
import { runBrowserProject } from './browserProject';
import { renderContactSheets } from './contactSheets';
import { SCREENSHOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

runScript(async (cliArguments) => {
  rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  const exitCode = await runBrowserProject('screenshots', cliArguments);
  await renderContactSheets(SCREENSHOT_DIRECTORY);
  console.log(`The contact sheets are in ${SCREENSHOT_DIRECTORY}`);
  return exitCode;
});
