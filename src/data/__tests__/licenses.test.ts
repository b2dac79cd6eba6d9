import { dependencies } from '@/package.json';

import { licenses } from '../licenses';

const notices = licenses.flatMap((license) => license.notices);

// `npm run export`, then `npm run licenses`, regenerates the list.
test('every runtime dependency is listed with a copyright line', () => {
  const listedNames = notices
    .filter((notice) => notice.copyrights.length > 0)
    .flatMap((notice) => notice.names);

  expect(Object.keys(dependencies).filter((name) => !listedNames.includes(name))).toEqual([]);
});

test('each license text appears once', () => {
  expect(new Set(licenses.map((license) => license.text)).size).toBe(licenses.length);
});

test('the list is under 25 kB', () => {
  expect(Buffer.byteLength(JSON.stringify(licenses))).toBeLessThan(25_000);
});
