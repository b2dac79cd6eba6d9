import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

import { getDatabaseUrl } from '../../../dev/server/databaseUrl';

export async function runSql(databaseUrl: string, text: string) {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase() {
  const name = `terrapin_test_${randomBytes(6).toString('hex')}`;
  await runSql(getDatabaseUrl(), `create database ${name}`).catch((error) => {
    throw new Error(
      `Cannot create a test database on PostgreSQL at DATABASE_URL: ${error.message || error.code}. ` +
        'See docs/server.md, or run only the app tests with "npm run test:app".',
    );
  });
  const url = new URL(getDatabaseUrl());
  url.pathname = name;
  return {
    url: url.href,
    drop: () => runSql(getDatabaseUrl(), `drop database ${name} with (force)`),
  };
}
