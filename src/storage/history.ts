import * as v from 'valibot';

import type { Session } from '@/src/types/session';

import { RecordReadError, type RecordDefinition, type RecordStorage } from './recordStorage';
import { sessionSchema } from './schemas/sessionSchema';

const KEY_PREFIX = 'history/';
// Android cannot read an AsyncStorage value over 2 MB, so history is stored in chunks.
const CHUNK_ROW_COUNT = 200;

/**
 * Queues `sessions` into the chunk at `chunkIndex`, replacing any with the same id, and returns the
 * index of the chunk for the next call.
 */
export async function appendToHistory(
  storage: RecordStorage,
  chunkIndex: number,
  sessions: Session[],
): Promise<number> {
  const record = getChunkRecord(chunkIndex);
  try {
    await storage.flush();
    const stored = await storage.read(record);
    const kept = stored.filter(({ id }) => !sessions.some((session) => session.id === id));
    const chunk = [...kept, ...sessions];
    storage.write(record, chunk);
    const rowCount = chunk.reduce((sum, session) => sum + 1 + session.answers.length, 0);
    return rowCount >= CHUNK_ROW_COUNT ? chunkIndex + 1 : chunkIndex;
  } catch (error) {
    // A chunk that cannot be parsed is kept as it is.
    if (error instanceof RecordReadError && error.reason !== 'unreadable') {
      return appendToHistory(storage, chunkIndex + 1, sessions);
    }
    throw error;
  }
}

export function clearHistory(storage: RecordStorage): void {
  storage.removeByPrefix(KEY_PREFIX);
}

function getChunkRecord(chunkIndex: number): RecordDefinition<Session[]> {
  return {
    key: KEY_PREFIX + chunkIndex,
    version: 1,
    schema: v.array(sessionSchema),
    defaultValue: [],
  };
}
