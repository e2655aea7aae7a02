import { once } from 'node:events';
import type { Server } from 'node:http';

import express from 'express';

import { createMediaRouter } from './mediaRouter';
import { createNotificationRouter } from './notificationRouter';

/** Starts the server that holds the fakes' state, since emulated functions share no memory. */
export async function startFakeServer(host: string, port: number): Promise<Server> {
  const server = express()
    .use('/media', createMediaRouter())
    .use('/notifications', createNotificationRouter())
    .listen(port, host);
  await once(server, 'listening');
  return server;
}
