import { createTemporaryDatabase } from './helpers/temporaryDatabase';

/** Jest's globalSetup: without PostgreSQL the run fails once, instead of once for each test. */
export default async function checkPostgres() {
  const database = await createTemporaryDatabase().catch((error) => {
    console.error(`\n${error.message}`);
    process.exit(1);
  });
  await database.drop();
}
