import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { addTeardown } from './teardown';

const POSTGRES_DEFAULT_PORT = 5432;

/** Forwards a loopback port to `targetUrl`, so that a test can interrupt its own connections. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const sockets: Socket[] = [];
  let mode: 'forward' | 'drop' | 'stall' = 'forward';

  const server = createServer((client) => {
    sockets.push(client);
    client.on('error', () => {});
    if (mode === 'drop') {
      client.destroy();
    } else if (mode === 'forward') {
      const upstream = connect(Number(target.port || POSTGRES_DEFAULT_PORT), target.hostname);
      sockets.push(upstream);
      upstream.on('error', () => client.destroy());
      client.pipe(upstream).pipe(client);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  addTeardown(() => {
    sockets.forEach((socket) => socket.destroy());
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    dropConnections() {
      mode = 'drop';
      sockets.forEach((socket) => socket.destroy());
    },
    /** Leaves connections open without forwarding anything, as in a network partition. */
    stallConnections() {
      mode = 'stall';
      sockets.forEach((socket) => socket.unpipe());
    },
    forwardNewConnections() {
      mode = 'forward';
    },
  };
}
