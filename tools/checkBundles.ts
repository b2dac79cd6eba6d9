// Prints the sizes of the bundles written by `expo export --source-maps`, and fails if one has a
// module from dev/ or test/.
import { readFileSync, statSync } from 'node:fs';

const NON_PRODUCTION_SOURCE = /^\/(dev|test)\/|^\/src\/.*\/__tests__\//;

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;

  // Guards against a change of path format, under which no source would match the pattern.
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`${bundlePath}.map does not list /src/App.tsx`);
  }
  const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  if (nonProductionSources.length > 0) {
    throw new Error(`${bundlePath} contains ${nonProductionSources.join(', ')}`);
  }

  const assets: { path: string }[] = fileMetadata[platform].assets;
  const assetSize = formatTotalSize(assets.map((asset) => `dist/${asset.path}`));
  console.log(`${platform}: bytecode ${formatTotalSize([bundlePath])}, assets ${assetSize}`);
}
