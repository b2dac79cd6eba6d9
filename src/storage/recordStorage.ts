import * as v from 'valibot';

import type { KeyValueStorage } from '@/src/services/keyValueStorage';

import { versionSchema } from './schemas/primitives';
import { createWriteQueue, type WriteListener } from './writeQueue';

export interface RecordDefinition<T> {
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, T>;
  /** The value when nothing is stored under `key`. */
  defaultValue: T;
}

type ReadFailureReason = 'unreadable' | 'invalid' | 'newerVersion';

export class RecordReadError extends Error {
  constructor(
    readonly key: string,
    readonly reason: ReadFailureReason,
    cause?: unknown,
  ) {
    super(`Cannot read the record "${key}": ${reason}`, { cause });
  }
}

export interface RecordStorage {
  /** Throws a `RecordReadError`, and leaves the stored value as it is. */
  read: <T>(record: RecordDefinition<T>) => Promise<T>;
  /** Queues a write, which is retried until it succeeds. */
  write: <T>(record: RecordDefinition<T>, data: T) => void;
  /** Writes after all queued writes, and rejects instead of retrying. */
  writeOnce: <T>(record: RecordDefinition<T>, data: T) => Promise<void>;
  /** Queues the removal of every key that starts with `keyPrefix`. */
  removeByPrefix: (keyPrefix: string) => void;
  /** Moves an invalid value to a key that the app never overwrites. */
  quarantine: (key: string, now: Date) => Promise<void>;
  flush: () => Promise<void>;
}

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: versionSchema, data: v.unknown() }),
);

export function createRecordStorage(
  backend: KeyValueStorage,
  listener: WriteListener,
): RecordStorage {
  const queue = createWriteQueue(listener);

  function setRecord<T>({ key, version }: RecordDefinition<T>, data: T): Promise<void> {
    return backend.setItem(key, JSON.stringify({ version, data }));
  }

  return {
    read: async (record) => {
      const text = await backend.getItem(record.key).catch((error: unknown) => {
        throw new RecordReadError(record.key, 'unreadable', error);
      });
      return text === null ? record.defaultValue : parseRecord(record, text);
    },
    write: (record, data) => queue.enqueue({ key: record.key, run: () => setRecord(record, data) }),
    writeOnce: async (record, data) => {
      await queue.flush();
      await setRecord(record, data);
    },
    removeByPrefix: (keyPrefix) =>
      queue.enqueue({
        key: keyPrefix,
        run: async () => {
          const keys = await backend.getAllKeys();
          for (const key of keys.filter((storedKey) => storedKey.startsWith(keyPrefix))) {
            await backend.removeItem(key);
          }
        },
      }),
    quarantine: async (key, now) => {
      const text = await backend.getItem(key);
      if (text === null) return;
      await backend.setItem(`quarantine/${key}/${now.toISOString()}`, text);
      await backend.removeItem(key);
    },
    flush: queue.flush,
  };
}

function parseRecord<T>({ key, version, schema }: RecordDefinition<T>, text: string): T {
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) throw new RecordReadError(key, 'invalid', envelope.issues);
  if (envelope.output.version > version) throw new RecordReadError(key, 'newerVersion');
  const data = v.safeParse(schema, envelope.output.data, { abortEarly: true });
  if (!data.success) throw new RecordReadError(key, 'invalid', data.issues);
  return data.output;
}
