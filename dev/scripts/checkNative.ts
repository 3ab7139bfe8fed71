import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import execa from 'execa';
import packageJson from '../../package.json';
import { exportNativeBundles, runExpo } from './expoCli';
import { NATIVE_PROJECT_DIRECTORY, ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

/** Uses a scratch project with the production config, because prebuild edits package.json. */
function generateNativeProjects(): Promise<void> {
  const configPath = JSON.stringify(path.join(ROOT_DIRECTORY, 'app.config.ts'));
  rmSync(NATIVE_PROJECT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(NATIVE_PROJECT_DIRECTORY, { recursive: true });
  writeFileSync(
    path.join(NATIVE_PROJECT_DIRECTORY, 'package.json'),
    JSON.stringify({ ...packageJson, workspaces: undefined }),
  );
  writeFileSync(
    path.join(NATIVE_PROJECT_DIRECTORY, 'app.config.js'),
    `require('tsx/cjs');\nmodule.exports = require(${configPath}).default;\n`,
  );
  return runExpo(NATIVE_PROJECT_DIRECTORY, ['prebuild', '--no-install']);
}

runScript(async (cliArguments) => {
  await generateNativeProjects();
  await exportNativeBundles(['ios', 'android']);
  const { exitCode } = await execa('playwright', ['test', '--project=native', ...cliArguments], {
    preferLocal: true,
    stdio: 'inherit',
  });
  return exitCode;
});
