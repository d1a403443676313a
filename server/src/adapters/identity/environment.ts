import * as z from 'zod';
import { fileSetting } from '../fileSetting';
import { appleProvider } from './apple';
import { googleProvider } from './google';
import type { IdentityProviders } from './identityProvider';

export const identityEnvironment = z
  .object({
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_SIGN_IN_CLIENT_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_ID: z.string().optional(),
    APPLE_SIGN_IN_KEY_FILE: fileSetting.optional(),
    GOOGLE_SIGN_IN_CLIENT_ID: z.string().optional(),
  })
  .superRefine((settings, context) => {
    if (!settings.APPLE_SIGN_IN_CLIENT_ID) return;
    const needed = ['APPLE_TEAM_ID', 'APPLE_SIGN_IN_KEY_ID', 'APPLE_SIGN_IN_KEY_FILE'] as const;
    for (const name of needed.filter((setting) => !settings[setting])) {
      context.addIssue({ code: 'custom', path: [name], message: 'signing in with Apple needs it' });
    }
  });

export function identityFromEnvironment({
  APPLE_TEAM_ID: teamId,
  APPLE_SIGN_IN_CLIENT_ID: clientId,
  APPLE_SIGN_IN_KEY_ID: keyId,
  APPLE_SIGN_IN_KEY_FILE: privateKey,
  GOOGLE_SIGN_IN_CLIENT_ID: googleClientId,
}: z.infer<typeof identityEnvironment>): IdentityProviders {
  const hasApple = teamId && clientId && keyId && privateKey;
  return {
    apple: hasApple ? appleProvider({ teamId, clientId, keyId, privateKey }) : undefined,
    google: googleClientId ? googleProvider(googleClientId) : undefined,
  };
}
