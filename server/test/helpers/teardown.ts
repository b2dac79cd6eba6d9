const teardowns: (() => unknown)[] = [];

/** Runs `teardown` after the current test, in reverse order of registration. */
export function addTeardown(teardown: () => unknown) {
  teardowns.unshift(teardown);
}

afterEach(async () => {
  for (const teardown of teardowns.splice(0)) {
    await teardown();
  }
});
