/** The key is wrong, or the ciphertext was altered, cut short or moved from its place. */
export class DecryptionError extends Error {
  override name = 'DecryptionError';

  constructor(purpose: string, cause?: unknown) {
    super(`Could not decrypt: ${purpose}`, { cause });
  }
}

/** Each platform fails in its own way, and callers should see one. */
export async function decrypting<T>(purpose: string, open: () => Promise<T>): Promise<T> {
  try {
    return await open();
  } catch (cause) {
    throw new DecryptionError(purpose, cause);
  }
}
