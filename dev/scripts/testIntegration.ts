import { appendArguments, runWithEmulators } from './emulators';
import { assertEmulatorPrerequisites } from './prerequisites';
import { runScript } from './runScript';

runScript(async (cliArguments) => {
  assertEmulatorPrerequisites();
  const command = appendArguments('jest --config jest.integration.config.js', cliArguments);
  return runWithEmulators(command);
});
