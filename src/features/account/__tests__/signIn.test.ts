import { addSeconds } from 'date-fns/addSeconds';
import fc from 'fast-check';

import { extractCode, getResendDelaySeconds, parseEmail } from '../signIn';

describe('parseEmail', () => {
  test('trims and lowercases the address', () => {
    expect(parseEmail('  Learner@Example.COM ')).toBe('learner@example.com');
  });

  test.each(["o'neill@example.com", 'a.b+quiz@mail.example.org'])('accepts %s', (email) => {
    expect(parseEmail(email)).toBe(email);
  });

  test.each([
    ['empty text', ''],
    ['a missing @', 'example.com'],
    ['a domain without a dot', 'first.last@example'],
    ['two addresses', 'a@example.com,b@example.com'],
    ['a newline', 'a@example.com\nb'],
    ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
  ])('returns null for %s', (_title, text) => {
    expect(parseEmail(text)).toBeNull();
  });
});

describe('extractCode', () => {
  test.each([' 012 345 ', '012-345', 'Your code is 012345. It lasts 10 minutes.'])(
    'finds the code in "%s"',
    (text) => {
      expect(extractCode(text)).toBe('012345');
    },
  );

  test('returns at most 6 digits for any text', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 200, size: 'max' }), (text) => {
        expect(extractCode(text)).toMatch(/^\d{0,6}$/);
      }),
    );
  });
});

describe('getResendDelaySeconds', () => {
  const request = { email: 'learner@example.com', sentAt: new Date(2027, 0, 8, 9) };

  test.each([
    [60, 0],
    [1, 59.5],
    [0, 60],
    [0, 3600],
  ])('is %i at %d s after the request', (expectedDelay, elapsedSeconds) => {
    const now = addSeconds(request.sentAt, elapsedSeconds);

    expect(getResendDelaySeconds(request, request.email, now)).toBe(expectedDelay);
  });

  test('is 0 for another address', () => {
    expect(getResendDelaySeconds(request, 'other@example.com', request.sentAt)).toBe(0);
  });

  test('is 0 after the clock is set back', () => {
    const now = addSeconds(request.sentAt, -3600);

    expect(getResendDelaySeconds(request, request.email, now)).toBe(0);
  });
});
