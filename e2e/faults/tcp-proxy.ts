import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';

export interface TcpProxy {
  port: number;
  /** Drops the open connections. New ones succeed. */
  dropConnections: () => void;
  /** Leaves the open connections open, but stops forwarding what their clients send. */
  stallConnections: () => void;
  /** Drops the open connections, and each new one until `endOutage`. */
  startOutage: () => void;
  endOutage: () => void;
  stop: () => Promise<void>;
}

/** Forwards a free loopback port to `target`, so that a test can fail a service without stopping it. */
export async function startTcpProxy(target: NetConnectOpts): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let isOutage = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isOutage) return socket.resetAndDestroy();
    sockets.add(socket);
    pipeline(socket, connect(target).setNoDelay(), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    for (const socket of sockets) socket.destroy();
  }

  return {
    // A listening TCP server always has an `AddressInfo`.
    port: (server.address() as AddressInfo).port,
    dropConnections,
    stallConnections() {
      for (const socket of sockets) socket.pause();
    },
    startOutage() {
      isOutage = true;
      dropConnections();
    },
    endOutage() {
      isOutage = false;
    },
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
