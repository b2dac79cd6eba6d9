import { addTeardown } from './teardown';
import { createTemporaryDatabase, runSql } from './temporaryDatabase';

let database: Awaited<ReturnType<typeof createTemporaryDatabase>> | undefined;

/** Returns the URL of an empty database. Creating one is slow, so a test file reuses its own. */
export async function prepareTestDatabase() {
  database ??= await createTemporaryDatabase();
  const { url } = database;
  addTeardown(() => runSql(url, 'drop schema public cascade; create schema public'));
  return url;
}

afterAll(() => database?.drop());
