import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../../assets');

export function resolveAssetPath(relativePath: string): string {
  return path.join(ASSETS_DIRECTORY, relativePath);
}

/** Writes a file under assets/ and returns its size in bytes. */
export async function writeAsset(relativePath: string, content: Buffer): Promise<number> {
  const filePath = resolveAssetPath(relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
  return content.byteLength;
}
