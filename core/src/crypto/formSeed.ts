// A form draws one secret when it opens, and derives from it every id and key of what it makes.
// Pressing again therefore names the same rows, and gives the link that the first press stored.
import { v4 } from 'uuid';
import { fromBase64, toBase64, type Base64, type Bytes } from '../bytes';
import { deriveKey } from './derive';
import type { Cipher } from './primitives';
import { newKey } from './random';

/** As secret as the keys that come from it. It stays on the device. */
export type FormSeed = Base64;

type Name = (string | number)[];

export const newSeed = (cipher: Cipher): FormSeed => toBase64(newKey(cipher));

export const keyFrom = (seed: FormSeed, ...name: Name): Bytes =>
  deriveKey(fromBase64(seed), 'form key', ...name);

export const idFrom = (seed: FormSeed, ...name: Name): string =>
  v4({ random: deriveKey(fromBase64(seed), 'form id', ...name) });

/** For one of several things of a kind that a form makes, such as each signer's link. */
export const seedFrom = (seed: FormSeed, ...name: Name): FormSeed =>
  toBase64(deriveKey(fromBase64(seed), 'form seed', ...name));

/** For when what an earlier press made is past changing, as a revoked link is, so another is needed. */
export const nextSeed = (seed: FormSeed): FormSeed => seedFrom(seed, 'next');
