import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

export async function waitUntil(isDone: () => boolean) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!isDone()) {
    if (Date.now() > deadline) {
      throw new Error(`The condition was still false after ${TIMEOUT_MS} ms: ${isDone}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
