import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../environment';

/** Starts a proxy of the loopback port `targetPort` that a test can disconnect. */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let isConnected = true;
  let shouldDisconnect = () => false;

  function disconnect() {
    isConnected = false;
    for (const socket of sockets) socket.destroy();
  }

  function forward(source, destination, direction) {
    sockets.add(source);
    source.on('data', (chunk) => {
      if (shouldDisconnect(direction, chunk)) disconnect();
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
    forward(client, upstream, 'request');
    forward(upstream, client, 'response');
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port,
    /** Drops the first chunk in `direction` that contains `text`, and all traffic after it. */
    disconnectAt(direction, text = '') {
      shouldDisconnect = (chunkDirection, chunk) =>
        chunkDirection === direction && chunk.includes(text);
    },
    reconnect() {
      isConnected = true;
      shouldDisconnect = () => false;
    },
    close() {
      disconnect();
      server.close();
    },
  };
}
