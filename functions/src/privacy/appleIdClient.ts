import { z } from 'zod';

import { type AppleKey, signAppleJwt } from '../lib/appleJwt';
import { BUNDLE_ID, VENDOR_TIMEOUT_MS } from '../lib/settings';

export interface AppleIdClient {
  /** Returns a refresh token, or null when `authorizationCode` has been used or has expired. */
  exchangeCode(authorizationCode: string): Promise<string | null>;
  /** Unlinks the app from the Apple account of `refreshToken`. Safe to repeat. */
  revoke(refreshToken: string): Promise<void>;
}

interface AppleIdOptions extends AppleKey {
  origin: string;
  teamId: string;
}

const CLIENT_SECRET_AUDIENCE = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

function assertIsSuccessful({ ok, status, url }: Response): void {
  if (!ok) throw new Error(`Apple returned status ${status} for ${url}`);
}

async function isInvalidGrant(response: Response): Promise<boolean> {
  if (response.status !== 400) return false;
  return errorResponseSchema.parse(await response.json()).error === 'invalid_grant';
}

/** Returns a client of the Sign in with Apple REST API. */
export function createAppleIdClient(options: AppleIdOptions): AppleIdClient {
  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const claims = { iss: options.teamId, aud: CLIENT_SECRET_AUDIENCE, sub: BUNDLE_ID };
    const clientSecret = await signAppleJwt(options, claims);
    return fetch(options.origin + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: BUNDLE_ID, client_secret: clientSecret, ...fields }),
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });
  }

  return {
    async exchangeCode(code) {
      const response = await postForm('/auth/token', { grant_type: 'authorization_code', code });
      if (await isInvalidGrant(response)) return null;
      assertIsSuccessful(response);
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revoke(token) {
      assertIsSuccessful(
        await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' }),
      );
    },
  };
}
