import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseConfig } from '@/server/src/config';
import { createVerifiers } from '@/server/src/purchases/createVerifiers';

import { addTeardown } from './helpers/teardown';
import { createVariables } from './helpers/testServer';

const VARIABLES = createVariables('postgres://db.example.com/terrapin', 'smtps://example.com');

function writeTemporaryFile(content: string) {
  const directory = mkdtempSync(join(tmpdir(), 'terrapin-'));
  addTeardown(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'key'), content);
  return join(directory, 'key');
}

function exportPem({ privateKey }: { privateKey: KeyObject }) {
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

test('one error names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL .* SMTP_URL .* MAIL_FROM .* HASH_SECRET/);
});

test.each([
  ['DATABASE_URL', 'mysql://db.example.com/terrapin'],
  ['SMTP_URL', 'example.com'],
  ['MAIL_FROM', 'Terrapin'],
  ['HASH_SECRET', 'short'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['LOG_LEVEL', 'verbose'],
  ['TRUSTED_PROXIES', '10.0.0.0/8, balancer'],
  ['APPLE_ENVIRONMENT', 'Xcode'],
  ['APPLE_PRIVATE_KEY_FILE', 'missing.p8'],
  ['GOOGLE_SERVICE_ACCOUNT_FILE', 'missing.json'],
])('%s=%s gives an error that names the variable', (name, value) => {
  expect(() => parseConfig({ ...VARIABLES, [name]: value })).toThrow(`${name} must be`);
});

test('an empty variable takes its default', () => {
  expect(parseConfig({ ...VARIABLES, PORT: '' }).port).toBe(3000);
});

test('partial Apple credentials name the missing variables', () => {
  expect(() => parseConfig({ ...VARIABLES, APPLE_KEY_ID: 'key-id' })).toThrow(
    'APPLE_ISSUER_ID must be set with APPLE_KEY_ID; APPLE_PRIVATE_KEY_FILE must be set',
  );
});

test('without store credentials there is no verifier', () => {
  expect(createVerifiers(parseConfig(VARIABLES))).toEqual({});
});

test('Apple credentials enable only the Apple verifier', () => {
  const pem = exportPem(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
  const config = parseConfig({
    ...VARIABLES,
    APPLE_ISSUER_ID: 'issuer-id',
    APPLE_KEY_ID: 'key-id',
    APPLE_PRIVATE_KEY_FILE: writeTemporaryFile(pem),
  });

  expect(Object.keys(createVerifiers(config))).toEqual(['apple']);
});

test('a service account enables only the Google verifier', () => {
  const pem = exportPem(generateKeyPairSync('rsa', { modulusLength: 2048 }));
  const json = JSON.stringify({ client_email: 'verifier@example.com', private_key: pem });
  const config = parseConfig({
    ...VARIABLES,
    GOOGLE_SERVICE_ACCOUNT_FILE: writeTemporaryFile(json),
  });

  expect(Object.keys(createVerifiers(config))).toEqual(['google']);
});
