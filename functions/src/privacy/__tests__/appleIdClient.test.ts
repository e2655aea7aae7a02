import express, { Router } from 'express';
import { jwtVerify } from 'jose';
import { afterAll, expect, it } from 'vitest';

import { createAppleKeyPair, startMockServer } from '../../../../dev/testing/mockServer';
import { createAppleIdClient } from '../appleIdClient';

const { privateKey, publicKey } = createAppleKeyPair();
const revocations = [];
const server = await startMockServer(
  Router()
    .use(express.urlencoded(), async ({ body }, _response, next) => {
      const audience = 'https://appleid.apple.com';
      const expected = { issuer: 'TEAM', subject: body.client_id, audience };
      await jwtVerify(body.client_secret, publicKey, expected);
      next();
    })
    .post('/auth/token', ({ body }, response) => {
      if (body.code === 'outage') return response.sendStatus(503);
      const isValid = body.grant_type === 'authorization_code' && body.code === 'valid-code';
      if (isValid) response.json({ access_token: 'access', refresh_token: 'refresh' });
      else response.status(400).json({ error: 'invalid_grant' });
    })
    .post('/auth/revoke', ({ body }, response) => {
      revocations.push(body);
      response.end();
    }),
);
const client = createAppleIdClient({
  origin: server.origin,
  teamId: 'TEAM',
  keyId: 'KEY',
  privateKey,
});

afterAll(server.close);

it('revokes the refresh token that the authorization code yields', async () => {
  await client.revoke(await client.exchangeCode('valid-code'));
  expect(revocations).toMatchObject([
    { client_id: 'app.pagesprout', token: 'refresh', token_type_hint: 'refresh_token' },
  ]);
});

it('returns no token when Apple refuses the authorization code', async () => {
  expect(await client.exchangeCode('used-code')).toBeNull();
});

it('rejects when Apple is unavailable', async () => {
  await expect(client.exchangeCode('outage')).rejects.toThrow('status 503');
});
