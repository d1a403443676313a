import { concatBytes } from '@noble/hashes/utils.js';
import { fromBase64, toBase64, type Base64, type Bytes } from '../bytes';
import { labelledHash } from './derive';

/**
 * The hash of a file's first parts. Each part's plaintext is hashed natively while it is in memory,
 * and those hashes are chained, so this small value is all that an interrupted upload has to keep.
 */
export interface HashedParts {
  parts: number;
  chain: Base64;
}

export const NOTHING_HASHED: HashedParts = { parts: 0, chain: '' };

export function withNextPart({ parts, chain }: HashedParts, partHash: Bytes): HashedParts {
  const next = labelledHash('content hash', concatBytes(fromBase64(chain), partHash));
  return { parts: parts + 1, chain: toBase64(next) };
}

const VERSION_PREFIX = '1:';

/** Equal for two files only if their bytes are, once all the parts are in. */
export const contentHashOf = ({ chain }: HashedParts): string => VERSION_PREFIX + chain;

export const hashedWhole = (contentHash: string, parts: number): HashedParts => ({
  parts,
  chain: contentHash.slice(VERSION_PREFIX.length),
});

/** False for a hash that a later release made in another way, which says nothing here. */
export const isContentHash = (text = ''): boolean => text.startsWith(VERSION_PREFIX);
