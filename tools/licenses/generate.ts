import { readFileSync, writeFileSync } from 'node:fs';

import { dependencies } from '@/package.json';
import type { License, LicenseNotice } from '@/src/types/license';

import { listBundledPackages, readPackageWork } from './packages';
import { ASSET_WORKS, type Work } from './works';

const OUTPUT_FILE = 'src/data/generated/licenses.json';

function groupWorks(works: Work[], getKey: (work: Work) => string): Work[][] {
  const keys = [...new Set(works.map(getKey))];
  return keys.map((key) => works.filter((work) => getKey(work) === key));
}

function createNotice(works: Work[]): LicenseNotice {
  return { names: [...new Set(works.map((work) => work.name))], copyrights: works[0].copyrights };
}

function createLicense(works: Work[]): License {
  const id = works[0].licenseId;
  const text = readFileSync(`tools/licenses/texts/${id}.txt`, 'utf8');
  return {
    id,
    notices: groupWorks(works, (work) => work.copyrights.join()).map(createNotice),
    // Joins the lines of each paragraph, so that it wraps at the screen's width.
    text: text.trim().replace(/(?<!\n)\n(?!\n) */g, ' '),
  };
}

// A dependency with only native code is in no source map.
const dependencyDirectories = Object.keys(dependencies).map((name) => `node_modules/${name}`);
const directories = [...new Set([...dependencyDirectories, ...listBundledPackages()])].sort();
const allWorks = [...ASSET_WORKS, ...directories.map(readPackageWork)];
const licenses = groupWorks(allWorks, (work) => work.licenseId)
  .map(createLicense)
  .sort((first, second) => first.notices.length - second.notices.length);

writeFileSync(OUTPUT_FILE, `${JSON.stringify(licenses, null, 1)}\n`);
console.log(`Wrote ${allWorks.length} works under ${licenses.length} licenses to ${OUTPUT_FILE}`);
