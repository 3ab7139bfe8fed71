import execa from 'execa';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Otherwise the CLI downloads React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
  // Otherwise the CLI writes a second tsconfig.json into dev/.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** Rejects when the command fails. */
export async function runExpo(projectDirectory: string, cliArguments: string[]): Promise<void> {
  await execa('expo', cliArguments, {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    preferLocal: true,
    stdio: 'inherit',
  });
}

/** Writes a production-mode web build. */
export function exportWebBuild(projectDirectory: string, outputDirectory: string): Promise<void> {
  return runExpo(projectDirectory, [
    'export',
    '--platform',
    'web',
    '--output-dir',
    outputDirectory,
  ]);
}
