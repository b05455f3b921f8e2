// Proves from the source maps of `npm run export:native` that the production bundles contain no module of dev/.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'] as const;

type Platform = (typeof PLATFORMS)[number];
type ExportMetadata = { fileMetadata: Partial<Record<Platform, { bundle: string }>> };

function readExportedJson<Content>(relativePath: string): Content {
  const filePath = path.join(EXPORT_DIRECTORY, relativePath);
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist. Run npm run export:native first.`);
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Returns paths from the repository root, such as "/src/AppRoot.tsx". */
function readModulePaths(platform: Platform): string[] {
  const bundlePath = readExportedJson<ExportMetadata>('metadata.json').fileMetadata[platform]?.bundle;
  if (!bundlePath) throw new Error(`${EXPORT_DIRECTORY} has no ${platform} bundle`);
  return readExportedJson<{ sources: string[] }>(`${bundlePath}.map`).sources;
}

function checkBundle(platform: Platform): void {
  const modulePaths = readModulePaths(platform);
  const appModuleCount = modulePaths.filter((modulePath) => modulePath.startsWith('/src/')).length;
  const devModulePaths = modulePaths.filter((modulePath) => modulePath.startsWith('/dev/'));

  // Without this, a change in the path format would make the next condition pass for any bundle.
  if (appModuleCount === 0) throw new Error(`The ${platform} source map lists no module under /src/`);
  if (devModulePaths.length > 0) throw new Error(`The ${platform} bundle contains ${devModulePaths.join(', ')}`);

  console.log(`${platform}: ${modulePaths.length} modules, ${appModuleCount} from src/, none from dev/`);
}

PLATFORMS.forEach(checkBundle);
