import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { appleProvider } from './apple';
import { googleProvider } from './google';
import type { IdentityProviders } from './identityProvider';

const apple = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_KEY_FILE: z.string(),
});

export const identityEnvironment = apple
  .partial()
  .extend({ GOOGLE_SIGN_IN_CLIENT_ID: z.string().optional() });

/** A provider is on when its client id is set. Apple then needs its other three settings too. */
export function identityFromEnvironment(
  env: z.infer<typeof identityEnvironment>,
): IdentityProviders {
  const providers: IdentityProviders = {};
  if (env.APPLE_SIGN_IN_CLIENT_ID) {
    const given = apple.parse(env);
    providers.apple = appleProvider({
      clientId: given.APPLE_SIGN_IN_CLIENT_ID,
      teamId: given.APPLE_SIGN_IN_TEAM_ID,
      keyId: given.APPLE_SIGN_IN_KEY_ID,
      privateKey: readFileSync(given.APPLE_SIGN_IN_KEY_FILE, 'utf8'),
    });
  }
  if (env.GOOGLE_SIGN_IN_CLIENT_ID) providers.google = googleProvider(env.GOOGLE_SIGN_IN_CLIENT_ID);
  return providers;
}
