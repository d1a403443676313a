import type { LocalStorage } from './general';

/** Holds kept shoots' ciphertext, and gives the room back as it is deleted. When full it throws `deviceFull`. */
export interface KeptStorage extends LocalStorage {
  freeBytes(): Promise<number>;
}
