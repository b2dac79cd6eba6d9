import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Work } from './works';

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(.*\/node_modules\/)?(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /Copyright (\(c\)|©|\d{4}).*/gi;
// These ship no license file. Their source headers have React Native's copyright line.
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-runtime$)/;

/** Returns the directory of each package in the source maps that `npm run export` wrote. */
export function listBundledPackages(): string[] {
  const { fileMetadata } = JSON.parse(readText('dist', 'metadata.json'));
  return ['ios', 'android']
    .map((platform) => readText('dist', `${fileMetadata[platform].bundle}.map`))
    .flatMap((sourceMap): string[] => JSON.parse(sourceMap).sources)
    .flatMap((source) => source.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? []);
}

export function readPackageWork(directory: string): Work {
  const { name, license } = JSON.parse(readText(directory, 'package.json'));
  // In "MIT AND OFL-1.1" the first license covers the code; ASSET_WORKS lists the font.
  const [licenseId] = license.split(' AND ');
  const licenseDirectory = META_PACKAGE_PATTERN.test(name)
    ? 'node_modules/react-native'
    : directory;
  return { name, licenseId, copyrights: readCopyrights(licenseDirectory) };
}

function readCopyrights(directory: string): string[] {
  const licenseFile = readdirSync(directory).find((file) => /^licen[cs]e(\.\w+)?$/i.test(file));
  const copyrights = licenseFile && readText(directory, licenseFile).match(COPYRIGHT_LINE_PATTERN);
  if (!copyrights) throw new Error(`${directory} has no license file with a copyright line`);
  return copyrights;
}

function readText(directory: string, file: string): string {
  return readFileSync(path.join(directory, file), 'utf8');
}
