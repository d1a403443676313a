import { MINUTE, SECOND } from '@glassine/core/clock';
import { importPKCS8, SignJWT } from 'jose';
import * as z from 'zod';

/** The fields that matter in the JSON key file of a Google service account. */
export const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

export type ServiceAccount = z.infer<typeof serviceAccount>;

const grant = z.object({ access_token: z.string(), expires_in: z.number() });

async function requestGrant(
  account: ServiceAccount,
  scope: string,
): Promise<z.infer<typeof grant>> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(await importPKCS8(account.private_key, 'RS256'));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(10 * SECOND),
  });
  if (!response.ok) throw new Error(`Google refused the service account: HTTP ${response.status}`);
  return grant.parse(await response.json());
}

/** Gives an access token, and asks for a new one only when that is about to lapse. */
export function createAccessTokens(account: ServiceAccount, scope: string): () => Promise<string> {
  let held = { token: '', renewAt: 0 };
  return async () => {
    if (Date.now() >= held.renewAt) {
      const { access_token: token, expires_in: seconds } = await requestGrant(account, scope);
      held = { token, renewAt: Date.now() + seconds * SECOND - 5 * MINUTE };
    }
    return held.token;
  };
}
