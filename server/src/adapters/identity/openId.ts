import { displayName } from '@glassine/core/api/contracts/accounts';
import { email } from '@glassine/core/api/contracts/fields';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import * as z from 'zod';
import type { IdentityProvider } from './identityProvider';

const claims = z.object({
  sub: z.string().min(1).max(255),
  nonce: z.string(),
  email,
  // Apple sends either a boolean or a string.
  email_verified: z.literal([true, 'true']),
  name: displayName.catch(''),
  hd: z.string().optional(),
});

interface OpenIdOptions {
  clientId: string;
  issuers: string[];
  authorizeUrl: string;
  keysUrl: string;
  responseType: string;
  scope: string;
  ownsMailbox(verified: z.infer<typeof claims>): boolean;
}

export function openIdProvider(options: OpenIdOptions): IdentityProvider {
  const keys = createRemoteJWKSet(new URL(options.keysUrl));
  return {
    signInUrl(callbackUrl, nonce) {
      const query = new URLSearchParams({
        client_id: options.clientId,
        redirect_uri: callbackUrl,
        response_type: options.responseType,
        response_mode: 'form_post',
        scope: options.scope,
        state: nonce,
        nonce,
      });
      // Apple asks for spaces as %20.
      return `${options.authorizeUrl}?${String(query).replaceAll('+', '%20')}`;
    },
    async verify(idToken, now) {
      const { payload } = await jwtVerify(idToken, keys, {
        algorithms: ['RS256'],
        issuer: options.issuers,
        audience: options.clientId,
        requiredClaims: ['exp'],
        currentDate: new Date(now),
      });
      const verified = claims.parse(payload);
      const { sub: subject, nonce, name } = verified;
      return {
        subject,
        nonce,
        name,
        email: verified.email,
        ownsMailbox: options.ownsMailbox(verified),
      };
    },
  };
}
