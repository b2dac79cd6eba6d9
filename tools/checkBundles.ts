// Fails if a bundle written by `expo export --source-maps` has a module from dev/ or test/.
import { readFileSync, statSync } from 'node:fs';

const NON_PRODUCTION_SOURCE = /^\/(dev|test)\/|^\/src\/.*\/__tests__\//;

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
  console.log(`${platform}: ${sources.length} modules, ${statSync(bundlePath).size} bytes`);
}
