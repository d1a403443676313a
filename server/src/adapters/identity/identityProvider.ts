import type { Provider } from '@glassine/core/api/contracts/accountsIdentity';

export interface Identity {
  /** The provider's lasting id for this person. */
  subject: string;
  email: string;
  name: string;
  nonce: string;
  /** False when the provider checked the address once, but does not run its mailbox. */
  ownsMailbox: boolean;
}

export interface IdentityProvider {
  /** Its sign-in page, which posts a form back to `callbackUrl`. */
  signInUrl(callbackUrl: string, nonce: string): string;
  /** Rejects a token that is forged, expired, meant for someone else, or has no verified address. */
  verify(idToken: string, now: number): Promise<Identity>;
  /** For a provider that must be told when an account is deleted. */
  grants?: {
    exchange(code: string, callbackUrl: string): Promise<string>;
    revoke(refreshToken: string): Promise<void>;
  };
}

/** The app shows a button for each one that is here. */
export type IdentityProviders = Partial<Record<Provider, IdentityProvider>>;
