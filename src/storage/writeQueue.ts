export const RETRY_DELAY_MS = 2_000;

interface Write {
  key: string;
  run: () => Promise<void>;
}

interface WriteQueue {
  enqueue: (write: Write) => void;
  /** Resolves once the queue is empty. Rejects if a write fails; that write stays queued. */
  flush: () => Promise<void>;
}

export interface WriteListener {
  onFailure: (error: unknown) => void;
  /** Every queued write has succeeded. */
  onIdle: () => void;
}

/** Runs writes one at a time, in order. A failed write blocks the later ones until a retry succeeds. */
export function createWriteQueue(listener: WriteListener): WriteQueue {
  let writes: Write[] = [];
  let activeFlush: Promise<void> | null = null;
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;

  async function runWrites(): Promise<void> {
    clearTimeout(retryTimeout);
    try {
      // Yields first, so that the writes of one synchronous action are coalesced.
      await Promise.resolve();
      while (writes.length > 0) {
        const [current] = writes;
        await current.run();
        writes = writes.filter((write) => write !== current);
      }
      listener.onIdle();
    } catch (error) {
      retryTimeout = setTimeout(startFlush, RETRY_DELAY_MS);
      listener.onFailure(error);
      throw error;
    } finally {
      activeFlush = null;
    }
  }

  function flush(): Promise<void> {
    activeFlush ??= runWrites();
    return activeFlush;
  }

  function startFlush(): void {
    // `runWrites` has already reported the error and scheduled the retry.
    flush().catch(() => {});
  }

  return {
    enqueue: (write) => {
      // Only the last write may be superseded; replacing an earlier one would reorder keys.
      if (writes.at(-1)?.key === write.key) writes.pop();
      writes.push(write);
      startFlush();
    },
    flush,
  };
}
