import type { Bytes } from '../../bytes';

/** Ciphertext on its way out. The pieces are left apart to save a copy. */
export interface Payload {
  pieces: Bytes[];
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

/** A PUT of raw bytes. It resolves with any status, and rejects only when no answer came. */
export type Transfer = (
  request: Payload & { url: string; headers: Record<string, string> },
) => Promise<{ status: number; body: string }>;
