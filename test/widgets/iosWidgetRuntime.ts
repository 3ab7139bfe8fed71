import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';
import { transformFileSync } from '@babel/core';

const PROJECT_ROOT = path.join(__dirname, '../..');

/** Runs the script with which Xcode bundles the widget extension's JavaScript. */
function buildRuntimeSource(): string {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  const scriptPath = path.join(packageDirectory, 'scripts/build-bundle.mjs');
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'twoglow-widgets-'));
  const outputPath = path.join(outputDirectory, 'runtime.js');
  try {
    execFileSync(
      process.execPath,
      [scriptPath, PROJECT_ROOT, '--bundle-output', outputPath, '--max-workers', '1'],
      {
        env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      },
    );
    return readFileSync(outputPath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Compiles the layout as Metro does for a release build, which turns it into a string. */
function buildLayoutSource(): string {
  const { code } = transformFileSync(
    path.join(PROJECT_ROOT, 'src/adapters/widgets/iosLayout.tsx'),
    {
      configFile: false,
      presets: ['babel-preset-expo'],
      caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false },
    },
  );
  const context = { exports: { renderIosLayout: '' }, require: () => ({}) };
  vm.runInNewContext(code, context);
  return context.exports.renderIosLayout;
}

/** Returns a function that renders the layout as the widget extension does. */
export function createIosWidgetRenderer(): (props: object, environment: object) => object {
  const context = vm.createContext({});
  vm.runInContext(buildRuntimeSource(), context);
  context.__expoWidgetLayout = vm.runInContext(`(${buildLayoutSource()})`, context);
  return context.__expoWidgetRender;
}
