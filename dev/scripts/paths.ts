import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const OUTPUT_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.OUTPUT_DIRECTORY ?? 'build',
);
export const WEB_BUILD_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.WEB_BUILD_DIRECTORY ?? path.join(OUTPUT_DIRECTORY, 'web'),
);
export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

export const NATIVE_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native/export');
/** Inside the repository, so that the generated project resolves the same node_modules. */
export const NATIVE_PROJECT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native/project');
