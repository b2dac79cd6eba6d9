import * as v from 'valibot';

import { formatLocalDate } from '@/src/features/calendar/localDate';
import type { PickedFile } from '@/src/services/files';
import type { Plan } from '@/src/types/plan';
import type { Progress } from '@/src/types/progress';

import { planSchema } from './schemas/planSchema';
import { dateTimeSchema, versionSchema } from './schemas/primitives';
import { progressSchema } from './schemas/progressSchema';

const BACKUP_FORMAT = 'terrapin-backup';
const BACKUP_VERSION = 1;
const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_BACKUP_MEGABYTES = 10;

/** The fields that a backup omits, with the values that they have after an import. */
const DEVICE_ONLY_FIELDS = {
  coachingUsage: null,
  activeSession: null,
  unarchivedSessions: [],
  historyChunkIndex: 0,
} satisfies Partial<Progress>;

/** Matches the start of a JSON object, even one that ends before its first key. */
const JSON_OBJECT_START = /^(\{\s*"|\{?$)/;

export interface Backup {
  exportedAt: string;
  plan: Plan;
  progress: Progress;
}

type BackupFailureReason = 'tooLarge' | 'truncated' | 'foreign' | 'newerVersion' | 'invalid';

export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailureReason,
    /** The first field that failed validation, such as `plan.dailyMinutes`. */
    readonly fieldPath: string | null = null,
  ) {
    super(`Cannot read the backup: ${reason}${fieldPath ? ` at ${fieldPath}` : ''}`);
  }
}

const headerSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });

const backupSchema: v.GenericSchema<unknown, Backup> = v.object({
  version: versionSchema,
  exportedAt: dateTimeSchema,
  plan: planSchema,
  progress: v.pipe(
    v.looseObject({}),
    v.transform((progress): unknown => ({ ...progress, ...DEVICE_ONLY_FIELDS })),
    progressSchema,
    v.transform(sortActivity),
  ),
});

export function getBackupFileName(now: Date): string {
  return `${BACKUP_FORMAT}-${formatLocalDate(now)}.json`;
}

export function serializeBackup(plan: Plan, progress: Progress, now: Date): string {
  const portableFields = Object.entries(progress).filter(([name]) => !(name in DEVICE_ONLY_FIELDS));
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    plan,
    progress: Object.fromEntries(portableFields),
  });
}

/** Rejects with a `BackupError` if `file` is readable but is not a backup that can be imported. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) throw new BackupError('tooLarge');
  const json = parseJson(await file.readText());
  if (!v.is(headerSchema, json)) throw new BackupError('foreign');
  if (Number(json.version) > BACKUP_VERSION) throw new BackupError('newerVersion');
  const backup = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!backup.success) throw new BackupError('invalid', v.getDotPath(backup.issues[0]));
  return backup.output;
}

function parseJson(fileText: string): unknown {
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const text = fileText.trim();
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(JSON_OBJECT_START.test(text) ? 'truncated' : 'foreign');
  }
}

/** `recordAttempt` evicts activity in key order, which an editor may have changed. */
function sortActivity(progress: Progress): Progress {
  const dates = Object.keys(progress.activity).sort();
  const activity = Object.fromEntries(dates.map((date) => [date, progress.activity[date]]));
  return { ...progress, activity };
}
