import fc from 'fast-check';

import { appendEntry, formatLog } from '../diagnosticLog';

const LOGGED_AT = '2027-01-08T14:00:00.000Z';

function createEntry(detail) {
  return { loggedAt: LOGGED_AT, kind: 'error', name: 'signIn', detail };
}

function getLoggedDetail(detail) {
  return appendEntry([], createEntry(detail))[0].detail;
}

describe('appendEntry', () => {
  test('keeps the newest 200 entries', () => {
    const entries = Array.from({ length: 250 }, (_, index) => createEntry(`entry ${index}`));

    const log = entries.reduce((previous, entry) => appendEntry(previous, entry), []);

    expect(log).toEqual(entries.slice(50));
  });

  test('truncates detail to 300 characters', () => {
    expect(getLoggedDetail('word '.repeat(1000))).toHaveLength(300);
  });

  test('keeps a detail that has no secret', () => {
    const detail = 'Error: POST /auth/verify returned 429 (rate_limited)';

    expect(getLoggedDetail(detail)).toBe(detail);
  });

  test.each([
    ['an email address', 'ada@example.com'],
    ['a non-ASCII email address', 'zoë@bücher.example'],
    ['a URL-encoded email address', 'email=ada%40example.com'],
    ['a sign-in code', '042917'],
    ['a sign-in code with a space', '042 917'],
    ['a store receipt', 'eyJhbGciOiJFUzI1NiJ9.eyJpZCI6IjEifQ.c2lnbmF0dXJl'],
  ])('redacts %s', (_title, secret) => {
    expect(getLoggedDetail(`Rejected ${secret} today`)).toBe('Rejected [redacted] today');
  });

  test.each([
    ['email address', fc.emailAddress()],
    ['sign-in code', fc.stringMatching(/^\d{6}$/)],
    [
      'session token',
      fc
        .uint8Array({ minLength: 32, maxLength: 32 })
        .map((bytes) => Buffer.from(bytes).toString('base64url')),
    ],
  ])('redacts any %s in any surrounding text', (_title, secretArbitrary) => {
    fc.assert(
      fc.property(fc.string(), secretArbitrary, fc.string(), (prefix, secret, suffix) => {
        expect(getLoggedDetail(prefix + secret + suffix)).not.toContain(secret);
      }),
    );
  });

  test('redacts an email address that crosses the length limit', () => {
    expect(getLoggedDetail(`${'word '.repeat(58)}ada.lovelace@example.com`)).not.toContain('ada');
  });
});

test('formatLog writes the header, then one line for each entry', () => {
  const entries = [createEntry(''), createEntry('Error: offline\n    at SignIn')];

  expect(formatLog('Terrapin 1.0.0', entries).split('\n')).toEqual([
    'Terrapin 1.0.0',
    `${LOGGED_AT} error signIn`,
    `${LOGGED_AT} error signIn Error: offline at SignIn`,
  ]);
});
