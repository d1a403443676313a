import { TIMEOUT_MS } from '@glassine/core/api/transport/client';
import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';
import type { IdentityProvider } from './identityProvider';
import { openIdProvider } from './openId';

export interface AppleSettings {
  /** The Services ID. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

const tokens = z.object({ refresh_token: z.string() });

export function appleProvider(
  settings: AppleSettings,
  origin = 'https://appleid.apple.com',
): IdentityProvider {
  const { clientId, teamId, keyId, privateKey } = settings;

  async function post(path: string, fields: Record<string, string>): Promise<Response> {
    const secret = await new SignJWT({ iss: teamId, sub: clientId, aud: origin })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(privateKey, 'ES256'));
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...fields }),
      signal: AbortSignal.timeout(TIMEOUT_MS / 3),
    });
    if (!response.ok) throw new Error(`Apple answered ${path} with ${response.status}`);
    return response;
  }

  return {
    ...openIdProvider({
      clientId,
      issuers: [origin],
      authorizeUrl: `${origin}/auth/authorize`,
      keysUrl: `${origin}/auth/keys`,
      responseType: 'code id_token',
      scope: 'name email',
      ownsMailbox: () => true,
    }),
    grants: {
      async exchange(code, callbackUrl) {
        const response = await post('/auth/token', {
          grant_type: 'authorization_code',
          code,
          redirect_uri: callbackUrl,
        });
        return tokens.parse(await response.json()).refresh_token;
      },
      async revoke(token) {
        await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
