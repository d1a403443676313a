import type { IdentityProvider } from './identityProvider';
import { openIdProvider } from './openId';

const GOOGLE = {
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

export function googleProvider(clientId: string, addresses = GOOGLE): IdentityProvider {
  return openIdProvider({
    ...addresses,
    clientId,
    responseType: 'id_token',
    scope: 'openid email profile',
    ownsMailbox: ({ email, hd }) => email.endsWith('@gmail.com') || hd !== undefined,
  });
}
