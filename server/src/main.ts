import { parseConfig } from './config';
import { closeOnSignal } from './http/shutdown';
import { createVerifiers } from './purchases/createVerifiers';
import { createServer } from './server';

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const verifiers = createVerifiers(config);
  const server = await createServer({ config, verifiers });
  closeOnSignal(server);
  server.log.info({ stores: Object.keys(verifiers) }, 'Purchase verification configured');
  await server.listen({ host: config.host, port: config.port });
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
