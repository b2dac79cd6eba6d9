import { getDatabaseUrl } from './databaseUrl';
import { createDevServer } from './devServer';
import { startMailCatcher } from './mailCatcher';
import { DEV_SERVER_PORT } from './port';

async function main(): Promise<void> {
  const mailCatcher = await startMailCatcher({
    onMail: ({ recipients, code }) => console.log(`Sign-in code for ${recipients[0]}: ${code}`),
  });
  const server = await createDevServer(getDatabaseUrl(), mailCatcher.url);
  const port = Number(process.env.API_PORT || DEV_SERVER_PORT);
  // On all interfaces, so that a phone on the same network reaches it.
  await server.listen({ host: '0.0.0.0', port });
  console.log(`Account server on port ${port}. Sign-in codes appear here.`);
}

main().catch((error: Error) => {
  console.error(`${error.message}. The app runs without sign-in; see docs/server.md.`);
  process.exit(1);
});
