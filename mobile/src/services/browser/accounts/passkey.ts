import { UnlockError, type KeyOwner } from '@glassine/core/accounts/keyStore';
import type { Bytes } from '@glassine/core/bytes';
import { deriveKey } from '@glassine/core/crypto/derive';
import { label } from '@glassine/core/crypto/labels';
import { newKey } from '@glassine/core/crypto/random';
import { primitives } from './primitives';

const ES256 = -7;
const RS256 = -257;

async function ceremony(pending: Promise<Credential | null>): Promise<PublicKeyCredential> {
  const credential = await pending.catch((error: DOMException) => {
    throw new UnlockError(error.name === 'NotAllowedError' ? 'cancelled' : 'unsupported');
  });
  if (credential instanceof PublicKeyCredential) return credential;
  throw new UnlockError('cancelled');
}

export async function canUsePasskeys(): Promise<boolean> {
  return (
    'PublicKeyCredential' in globalThis &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable()
  );
}

const askingForKey = (userId: string): AuthenticationExtensionsClientInputs => ({
  prf: { eval: { first: label('passkey salt', userId) } },
});

function keyIn(credential: PublicKeyCredential): Bytes | undefined {
  const output = credential.getClientExtensionResults().prf?.results?.first;
  return output && deriveKey(new Uint8Array(output as ArrayBuffer), 'passkey key');
}

/** It signs nobody in, so no server checks its challenge. Some give their key only at a second prompt. */
export async function createPasskey({
  userId,
  email,
}: KeyOwner): Promise<{ id: Bytes; key?: Bytes }> {
  const credential = await ceremony(
    navigator.credentials.create({
      publicKey: {
        challenge: newKey(primitives),
        rp: { name: 'Glassine' },
        // A shared handle would replace the synced passkey that another browser depends on.
        user: { id: newKey(primitives), name: email, displayName: email },
        pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
        authenticatorSelection: { residentKey: 'preferred', userVerification: 'required' },
        extensions: askingForKey(userId),
      },
    }),
  );
  return { id: new Uint8Array(credential.rawId), key: keyIn(credential) };
}

/** A key that the passkey gives only after it has verified its owner. */
export async function keyFromPasskey(id: Bytes, userId: string): Promise<Bytes> {
  const credential = await ceremony(
    navigator.credentials.get({
      publicKey: {
        challenge: newKey(primitives),
        allowCredentials: [{ type: 'public-key', id }],
        userVerification: 'required',
        extensions: askingForKey(userId),
      },
    }),
  );
  const key = keyIn(credential);
  if (!key) throw new UnlockError('unsupported');
  return key;
}
