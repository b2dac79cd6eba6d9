export const DIAGNOSTIC_KINDS = ['event', 'error'] as const;

export interface DiagnosticEntry {
  loggedAt: string;
  kind: (typeof DIAGNOSTIC_KINDS)[number];
  /** The event name, or the operation that failed. */
  name: string;
  detail: string;
}
