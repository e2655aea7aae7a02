import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Router } from 'express';

import { LOOPBACK_HOST } from '../environment';

export interface MockServer {
  origin: string;
  close: () => void;
}

/** Serves `router` on a free loopback port. */
export async function startMockServer(router: Router): Promise<MockServer> {
  const server = express().use(router).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { origin: `http://${LOOPBACK_HOST}:${port}`, close: () => server.close() };
}

/** Returns a key in the form of Apple's .p8 files, and its public half. */
export function createAppleKeyPair(): { privateKey: string; publicKey: KeyObject } {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(), publicKey };
}
