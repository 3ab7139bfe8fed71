import { readFileSync } from 'node:fs';
import path from 'node:path';
import { NATIVE_EXPORT_DIRECTORY } from '../../../dev/scripts/paths';

export const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function resolveExportPath(relativePath: string): string {
  return path.join(NATIVE_EXPORT_DIRECTORY, relativePath);
}

export function listExportedFiles(platform: Platform) {
  const { fileMetadata } = readJson<ExportMetadata>(resolveExportPath('metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  return {
    bundlePath: resolveExportPath(bundle),
    assetPaths: [...new Set(assets.map((asset) => resolveExportPath(asset.path)))],
  };
}

/** Returns the path of each module in the bundle's source map, relative to the repository. */
export function listBundledModules(platform: Platform): string[] {
  const { bundlePath } = listExportedFiles(platform);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  return sources.map((source) => source.replace(/^\//, ''));
}
