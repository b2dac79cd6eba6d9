import type { FastifyInstance } from 'fastify';

/** The first signal lets requests in flight finish. Repeating it ends the process at once. */
export function closeOnSignal(server: FastifyInstance): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      server.log.info({ signal }, 'Shutting down');
      void server.close();
    });
  }
}

/**
 * `close()` ends only the connections that are idle at that moment. One with a request in flight
 * would otherwise delay the shutdown until its keep-alive timeout.
 */
export function endKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) {
      reply.header('Connection', 'close');
    }
    done();
  });
}
