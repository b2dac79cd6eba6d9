// `npm run dev`: runs Expo in the foreground and the account server beside it.
import { spawn } from 'node:child_process';

// Only Expo reads the terminal, so that its keyboard commands keep working.
const accountServer = spawn(
  process.execPath,
  [require.resolve('tsx/cli'), 'watch', '--clear-screen=false', 'dev/server/main.ts'],
  { stdio: ['ignore', 'inherit', 'inherit'] },
);
const expo = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', 'dev', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);

// Expo reads Ctrl-C as a key press, so no signal reaches the other processes.
expo.on('exit', (exitCode) => {
  process.exitCode = exitCode ?? 0;
  accountServer.kill();
});
for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => expo.kill(signal));
}
