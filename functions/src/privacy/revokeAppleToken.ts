import { z } from 'zod';

import { type AppleKey, signAppleJwt } from '../lib/appleJwt';
import { BUNDLE_ID, VENDOR_TIMEOUT_MS } from '../lib/settings';

interface AppleIdOptions extends AppleKey {
  origin: string;
  teamId: string;
}

const CLIENT_SECRET_AUDIENCE = 'https://appleid.apple.com';

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** Exchanges `authorizationCode` for a refresh token and revokes that token. */
export async function revokeAppleToken(
  authorizationCode: string,
  options: AppleIdOptions,
): Promise<void> {
  const claims = { iss: options.teamId, aud: CLIENT_SECRET_AUDIENCE, sub: BUNDLE_ID };
  const clientFields = { client_id: BUNDLE_ID, client_secret: await signAppleJwt(options, claims) };

  async function postForm(path: string, fields: Record<string, string>): Promise<Response> {
    const response = await fetch(options.origin + path, {
      method: 'POST',
      body: new URLSearchParams({ ...clientFields, ...fields }),
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`Apple returned status ${response.status} for ${path}`);
    return response;
  }

  const grant = { grant_type: 'authorization_code', code: authorizationCode };
  const tokens = tokenResponseSchema.parse(await (await postForm('/auth/token', grant)).json());
  await postForm('/auth/revoke', { token: tokens.refresh_token, token_type_hint: 'refresh_token' });
}
