import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '@/src/locales/en';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|other)$/;

const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
  .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
  .join('\n');

function listKeys(resource: object): string[] {
  return Object.entries(resource).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? [name]
      : listKeys(value).map((key) => `${name}.${key}`),
  );
}

function findInSource(pattern: RegExp) {
  return [...sourceText.matchAll(pattern)].map((match) => match[1]);
}

const resourceKeys = listKeys(en);
const definedKeys = resourceKeys.map((key) => key.replace(PLURAL_SUFFIX, ''));

test('every key passed to t is defined', () => {
  const usedKeys = findInSource(/\bt\(\s*'([^']+)'/g);

  expect(usedKeys.filter((key) => !definedKeys.includes(key))).toEqual([]);
});

test('every defined key is used', () => {
  // A template literal such as `tabs.${name}` uses every key that it can produce.
  const templatePatterns = findInSource(/`(\w+\.(?:[\w.]|\$\{[^}]+\})+)`/g).map(
    (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
  );

  const unusedKeys = definedKeys.filter(
    (key) =>
      !sourceText.includes(`'${key}'`) && !templatePatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});

test('every plural key has a singular and a plural form', () => {
  const expectedKeys = resourceKeys
    .filter((key) => /_(one|other)$/.test(key))
    .flatMap((key) => ['_one', '_other'].map((suffix) => key.replace(PLURAL_SUFFIX, suffix)));

  expect(expectedKeys.filter((key) => !resourceKeys.includes(key))).toEqual([]);
});
