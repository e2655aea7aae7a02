import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../environment';

type Direction = 'request' | 'response';

export interface TcpProxy {
  port: number;
  /** Drops the first chunk in `direction` that contains `text`, and all traffic after it. */
  disconnectAt(direction: Direction, text?: string): void;
  reconnect(): void;
  close(): void;
}

/** Starts a proxy of the loopback port `targetPort` that a test can disconnect. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let isConnected = true;
  let trigger: { direction: Direction; text: string } | null = null;

  function disconnect(): void {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  function forwardData(source: Socket, destination: Socket, direction: Direction): void {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (trigger?.direction === direction && chunk.includes(trigger.text)) disconnect();
      else destination.write(chunk);
    });
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer((client) => {
    if (!isConnected) return client.destroy();
    const upstream = connect(targetPort, LOOPBACK_HOST);
    forwardData(client, upstream, 'request');
    forwardData(upstream, client, 'response');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    disconnectAt(direction, text = '') {
      trigger = { direction, text };
    },
    reconnect() {
      isConnected = true;
      trigger = null;
    },
    close() {
      disconnect();
      server.close();
    },
  };
}
