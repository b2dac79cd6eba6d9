import type { DiagnosticEntry } from '@/src/types/diagnostics';

const MAX_ENTRY_COUNT = 200;
const MAX_DETAIL_LENGTH = 300;

const REDACTED = '[redacted]';
const AT_SIGN_PATTERN = /@|%40/;
// Session tokens and store receipts are base64 or base64url, and 43 characters or longer.
const TOKEN_PATTERN = /[\w+/=.-]{32,}/g;
const SIGN_IN_CODE_PATTERN = /\d{3,}[\s-]?\d{3,}/g;

/** Appends an entry without its secrets, and drops the oldest entries past the limit. */
export function appendEntry(entries: DiagnosticEntry[], entry: DiagnosticEntry): DiagnosticEntry[] {
  // Truncating first could leave part of a secret that no pattern matches.
  const detail = redactSecrets(entry.detail).slice(0, MAX_DETAIL_LENGTH);
  return [...entries, { ...entry, detail }].slice(-MAX_ENTRY_COUNT);
}

/** Returns `header`, then one line for each entry. */
export function formatLog(header: string, entries: DiagnosticEntry[]): string {
  const lines = entries.map(({ loggedAt, kind, name, detail }) =>
    `${loggedAt} ${kind} ${name} ${detail}`.replace(/\s+/g, ' ').trim(),
  );
  return [header, ...lines].join('\n');
}

function redactSecrets(text: string): string {
  return text
    .replace(/\S+/g, (word) => (AT_SIGN_PATTERN.test(word) ? REDACTED : word))
    .replace(TOKEN_PATTERN, REDACTED)
    .replace(SIGN_IN_CODE_PATTERN, REDACTED);
}
