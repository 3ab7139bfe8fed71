import execa from 'execa';
import { NATIVE_EXPORT_DIRECTORY, ROOT_DIRECTORY } from './paths';

export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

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

/** Writes the production bundles. As in a release, source maps hold Hermes's debug information. */
export function exportNativeBundles(platforms: ('ios' | 'android')[]): Promise<void> {
  return runExpo(ROOT_DIRECTORY, [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', NATIVE_EXPORT_DIRECTORY],
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    '--source-maps',
  ]);
}
