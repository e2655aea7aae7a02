import express, { Router } from 'express';
import { jwtVerify } from 'jose';
import { afterAll, expect, it } from 'vitest';

import { createAppleKeyPair, startMockServer } from '../../../../dev/testing/mockServer';
import { revokeAppleToken } from '../revokeAppleToken';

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
      const isValid = body.grant_type === 'authorization_code' && body.code === 'valid-code';
      if (isValid) response.json({ access_token: 'access', refresh_token: 'refresh' });
      else response.status(400).json({ error: 'invalid_grant' });
    })
    .post('/auth/revoke', ({ body }, response) => {
      revocations.push(body);
      response.end();
    }),
);
const options = { origin: server.origin, teamId: 'TEAM', keyId: 'KEY', privateKey };

afterAll(server.close);

it('revokes the refresh token that the authorization code yields', async () => {
  await revokeAppleToken('valid-code', options);
  expect(revocations).toMatchObject([
    { client_id: 'app.pagesprout', token: 'refresh', token_type_hint: 'refresh_token' },
  ]);
});

it('rejects when Apple refuses the authorization code', async () => {
  await expect(revokeAppleToken('used-code', options)).rejects.toThrow('400 for /auth/token');
});
