import { spawn } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import firebaseConfig from '../../firebase.dev.json';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulatorSettings';
import { ROOT_DIRECTORY } from './paths';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;

export interface EmulatorOptions {
  /** Listens on every interface, for a phone on the LAN. The emulators have no access control. */
  isLanEnabled?: boolean;
  /** Additional environment variables for `command`. */
  environment?: Record<string, string>;
}

/**
 * Builds the dev functions, starts the emulators, runs the shell `command` in the repository root
 * with this process's stdio, and stops the emulators. Returns the exit code.
 */
export async function runWithEmulators(
  command: string,
  { isLanEnabled = false, environment = {} }: EmulatorOptions = {},
): Promise<number> {
  await buildDevFunctions();
  const cliArguments = [
    'emulators:exec',
    `--config=${isLanEnabled ? writeLanConfig() : 'firebase.dev.json'}`,
    `--project=${EMULATOR_PROJECT_ID}`,
    `--only=${EMULATOR_NAMES.join(',')}`,
    '--log-verbosity=QUIET',
    command,
  ];
  const cli = spawn('firebase', cliArguments, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...prepareCliEnvironment(), ...environment },
    stdio: 'inherit',
  });

  // The terminal sends SIGINT to the CLI too. A second one would make it skip its clean shutdown.
  process.on('SIGINT', () => console.log('Waiting for the emulators to stop'));
  process.on('SIGTERM', () => cli.kill('SIGTERM'));

  return new Promise((resolve, reject) => {
    cli.on('exit', (exitCode) => resolve(exitCode ?? 1));
    cli.on('error', (cause) => {
      reject(new Error('Cannot run "firebase". See the prerequisites in README.md.', { cause }));
    });
  });
}

/** Returns the shell `command` followed by `cliArguments`, each in double quotes. */
export function appendArguments(command: string, cliArguments: string[]): string {
  return [command, ...cliArguments.map((argument) => JSON.stringify(argument))].join(' ');
}

async function buildDevFunctions(): Promise<void> {
  await build({
    absWorkingDir: path.join(ROOT_DIRECTORY, 'dev/functions'),
    entryPoints: ['index.ts'],
    outfile: 'lib/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
}

/** The CLI reads hosts only from a config file, which must be in the repository root. */
function writeLanConfig(): string {
  const fileName = 'firebase.lan.json';
  const config = structuredClone(firebaseConfig);
  for (const name of EMULATOR_NAMES) config.emulators[name].host = '0.0.0.0';
  writeFileSync(path.join(ROOT_DIRECTORY, fileName), JSON.stringify(config));
  return fileName;
}

/** Returns the variables that keep the CLI and the Admin SDK from contacting anything else. */
function prepareCliEnvironment(): Record<string, string> {
  return {
    NO_UPDATE_NOTIFIER: '1',
    // The CLI runs `npm view` to compare the firebase-functions version with the latest.
    npm_config_offline: 'true',
    METADATA_SERVER_DETECTION: 'none',
    // Lists the functions through a file instead of a server on an arbitrary port.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    // In seconds. Loading the Admin SDK can exceed the default of 10 on a loaded machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    // The CLI posts status messages for an editor extension to this port.
    VSCODE_WEBHOOK_PORT: String(EMULATOR_PORTS.hub),
    XDG_CONFIG_HOME: writeCliPreferences(),
  };
}

/** Writes preferences with no login and a current message of the day. Returns their directory. */
function writeCliPreferences(): string {
  const configDirectory = path.join(ROOT_DIRECTORY, 'build/firebase-cli');
  const filePath = path.join(configDirectory, 'configstore/firebase-tools.json');
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify({ motd: { fetched: Date.now() } }));
  return configDirectory;
}
