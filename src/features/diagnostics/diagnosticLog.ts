import type { DiagnosticEntry } from '@/src/types/diagnostics';

const MAX_ENTRY_COUNT = 200;
const MAX_DETAIL_LENGTH = 300;

/** Matches email addresses, tokens and six-digit sign-in codes. */
const SECRET_PATTERN = /\S*(@|%40)\S*|[\w+/=.-]{32,}|\b\d{3}[ -]?\d{3}\b/g;

/** Appends an entry without its secrets, and drops the oldest entries past the limit. */
export function appendEntry(entries: DiagnosticEntry[], entry: DiagnosticEntry): DiagnosticEntry[] {
  const detail = entry.detail.replace(SECRET_PATTERN, '[redacted]').slice(0, MAX_DETAIL_LENGTH);
  return [...entries, { ...entry, detail }].slice(-MAX_ENTRY_COUNT);
}
