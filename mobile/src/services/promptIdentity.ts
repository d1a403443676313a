import { APP_RETURN_PATH, APP_SCHEME } from '@glassine/core/api/contracts/accountsIdentity';
import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';
import type { IdentityProof } from './types/accounts';

/** The server relays the provider's answer, since Apple posts it in a form that no app can receive. */
export async function promptIdentity(startUrl: string): Promise<IdentityProof | null> {
  const request = new AuthRequest({
    clientId: APP_SCHEME,
    redirectUri: makeRedirectUri({ scheme: APP_SCHEME, path: APP_RETURN_PATH }),
    responseType: ResponseType.IdToken,
  });
  const result = await request.promptAsync({ authorizationEndpoint: startUrl });
  if (result.type === 'error' && result.params.error !== 'access_denied') {
    throw new Error('The provider refused the sign-in', { cause: result.error });
  }
  const idToken = result.type === 'success' ? result.params.id_token : undefined;
  return idToken && request.codeVerifier ? { idToken, verifier: request.codeVerifier } : null;
}
