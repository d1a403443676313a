/** The key is wrong, or the ciphertext was altered, cut short or moved from its place. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';

  constructor(purpose: string, cause?: unknown) {
    super(`Could not decrypt: ${purpose}`, { cause });
  }
}

/** A later release wrote this. Nothing is known to be wrong with it, so it must be left as it is. */
export class NewerFormatError extends Error {
  override name = 'NewerFormatError';

  constructor(purpose: string, cause?: unknown) {
    super(`Written by a later release: ${purpose}`, { cause });
  }
}

/** Each platform fails in its own way, and callers should see one. */
export async function decrypting<T>(purpose: string, open: () => Promise<T>): Promise<T> {
  try {
    return await open();
  } catch (cause) {
    throw cause instanceof NewerFormatError ? cause : new DecryptionError(purpose, cause);
  }
}

export function nullIfNewer<T>(opening: Promise<T>): Promise<T | null> {
  return opening.catch((error: unknown) => {
    if (error instanceof NewerFormatError) return null;
    throw error;
  });
}
