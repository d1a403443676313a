import { v4 } from 'uuid';
import type { Bytes } from '../bytes';
import { KEY_BYTES, type Cipher } from './primitives';

export const newKey = (cipher: Cipher): Bytes => cipher.randomBytes(KEY_BYTES);

/** Ids are made on the device, because a row's ciphertext is bound to its id. */
export const newId = (cipher: Cipher): string => v4({ random: cipher.randomBytes(16) });
