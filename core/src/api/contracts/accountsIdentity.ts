import * as z from 'zod';
import { deviceLabel, signedIn } from './accounts';
import { endpoint } from './endpoint';
import { shortText } from './fields';
import { orUnknown } from './unreadable';

export const PROVIDERS = ['apple', 'google'] as const;
export type Provider = (typeof PROVIDERS)[number];

/** The relay returns only to `glassine://signed-in`, or to this path on its own origin. */
export const APP_SCHEME = 'glassine';
export const APP_RETURN_PATH = 'signed-in';

const byProvider = z.object({ provider: z.enum(PROVIDERS) });
const idToken = z.string().max(8192);
const urlSafe = (most: number): z.ZodString =>
  z
    .string()
    .regex(/^[\w.~-]+$/)
    .max(most);

export const listProviders = endpoint({
  summary: 'List the sign-in providers that this server is set up for',
  method: 'GET',
  path: '/auth/providers',
  access: 'public',
  response: z.object({ providers: z.array(orUnknown(z.enum(PROVIDERS))).max(100) }),
});

export const startRelay = endpoint({
  summary: 'Send a browser to a provider’s sign-in page',
  method: 'GET',
  path: '/auth/:provider/start',
  access: 'public',
  params: byProvider,
  query: z.object({
    redirect_uri: z.string().max(512),
    state: urlSafe(128),
    code_challenge: urlSafe(43),
  }),
});

export const finishRelay = endpoint({
  summary: 'Take a provider’s form, and send the browser back to the app with the ID token',
  method: 'POST',
  path: '/auth/:provider/callback',
  access: 'public',
  params: byProvider,
  body: z.object({
    state: urlSafe(128),
    id_token: idToken.optional(),
    code: urlSafe(1024).optional(),
    /** Apple's JSON with the person's name, sent at the first sign-in only. */
    user: z.string().max(2048).optional(),
    error: z.string().max(128).optional(),
  }),
});

const withIdToken = {
  method: 'POST',
  access: 'public',
  body: z.object({ idToken, verifier: urlSafe(128), device: deviceLabel.optional() }),
  /** The second form asks for the code that has just been mailed to `email`. */
  response: z.union([signedIn, z.object({ email: shortText, linkToken: z.string().max(2048) })]),
} as const;

export const signInWithApple = endpoint({
  ...withIdToken,
  summary: 'Exchange Apple’s ID token for a session',
  path: '/auth/apple',
});

export const signInWithGoogle = endpoint({
  ...withIdToken,
  summary: 'Exchange Google’s ID token for a session',
  path: '/auth/google',
});

export const signInWith = { apple: signInWithApple, google: signInWithGoogle };
