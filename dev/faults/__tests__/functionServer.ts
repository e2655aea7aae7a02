import { randomUUID } from 'node:crypto';

import { createFunctions } from '@pagesprout/functions/createFunctions';
import express, { Router } from 'express';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { afterAll } from 'vitest';

import { getConfiguredPorts, LOOPBACK_HOST } from '../../environment';
import { createEmulatorClient } from '../../services/createEmulatorClient';
import { admin } from '../../testing/admin';
import { startMockServer } from '../../testing/mockServer';

// The Functions emulator starts a process for each concurrent request. This server runs the real
// callable and HTTP functions together, as a deployed instance does. Triggers stay on the emulator.

const groups = createFunctions(admin);
const storeRawBody = (request, _response, rawBody) => Object.assign(request, { rawBody });

const server = await startMockServer(
  Router()
    .use(express.json(), express.raw({ limit: '32mb', verify: storeRawBody }))
    .post('/:projectId/:region/:functionName', (request, response) => {
      const [groupName, name] = request.params.functionName.split('-');
      return groups[groupName][name](request, response);
    }),
);

export const SERVER_PORTS = {
  ...getConfiguredPorts(),
  functions: Number(new URL(server.origin).port),
};

const clients = [];

/** Returns a signed-out client of this server and of the Auth and Firestore emulators. */
export function createServerClient(portOverrides = {}) {
  const client = createEmulatorClient(randomUUID(), {
    host: LOOPBACK_HOST,
    ports: { ...SERVER_PORTS, ...portOverrides },
    devicePersistence: inMemoryPersistence,
  });
  clients.push(client);
  return client;
}

afterAll(async () => {
  await Promise.all(clients.map((client) => deleteApp(client.auth.app)));
  server.close();
});
