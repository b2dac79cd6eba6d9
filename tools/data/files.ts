import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const PACKAGE_DIRECTORY = path.join(import.meta.dirname, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../src/data/generated');

/** Returns the absolute path of `filePath`, which starts with a source package's name. */
export function getPackagePath(filePath: string): string {
  return path.join(PACKAGE_DIRECTORY, filePath);
}

export function readPackageText(filePath: string): string {
  return readFileSync(getPackagePath(filePath), 'utf8');
}

export function readPackageJson<T>(filePath: string): T {
  return JSON.parse(readPackageText(filePath));
}

export function readGeneratedJson<T>(fileName: string): T {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

export function writeGeneratedFile(fileName: string, content: string | Uint8Array): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, fileName);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, content);
}

/** Writes one entry of `value` a line, which keeps diffs readable. */
export function writeGeneratedJson(fileName: string, value: object): void {
  const lines = Object.entries(value).map(([key, entry]) => `"${key}":${JSON.stringify(entry)}`);
  writeGeneratedFile(fileName, `{\n${lines.join(',\n')}\n}\n`);
}
