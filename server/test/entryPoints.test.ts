import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { createApiClient, EMAIL } from './helpers/apiClient';
import { startTcpProxy } from './helpers/tcpProxy';
import { addTeardown } from './helpers/teardown';
import { prepareTestDatabase } from './helpers/testDatabase';
import { createVariables, startTestMailCatcher } from './helpers/testServer';
import { waitUntil } from './helpers/waitUntil';

function spawnEntry(path: string, variables: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', path], {
    cwd: join(__dirname, '../..'),
    env: { NODE_ENV: 'test', HOST: '127.0.0.1', PORT: '0', ...variables },
  });
  addTeardown(() => child.kill('SIGKILL'));
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  return { child, output, exitCode: once(child, 'close').then(([code]) => code) };
}

test('the production entry exits on an invalid configuration', async () => {
  const { output, exitCode } = spawnEntry('server/src/main.ts', {});

  expect(await exitCode).toBe(1);
  expect(output.stderr).toMatch(/^Invalid configuration: DATABASE_URL must be/);
});

test('the production entry finishes a request in flight after SIGTERM', async () => {
  const mailCatcher = await startTestMailCatcher({
    async onMail() {
      child.kill('SIGTERM');
      await waitUntil(() => output.stdout.includes('Shutting down'));
    },
  });
  const variables = createVariables(await prepareTestDatabase(), mailCatcher.url);
  const { child, output, exitCode } = spawnEntry('server/src/main.ts', variables);
  await waitUntil(() => output.stdout.includes('Server listening'));
  const [url] = output.stdout.match(/http:[^"]+/)!;

  expect(await createApiClient(url).requestCode(EMAIL)).toMatchObject({ status: 204 });
  expect(await exitCode).toBe(0);
});

test('the dev entry reports an unreachable PostgreSQL in one line', async () => {
  const proxy = await startTcpProxy(await prepareTestDatabase());
  proxy.dropConnections();

  const { output, exitCode } = spawnEntry('dev/server/main.ts', { DATABASE_URL: proxy.url });
  await exitCode;

  expect(output.stderr).toMatch(/^Cannot use PostgreSQL at DATABASE_URL: .*without sign-in.*\n$/);
});
