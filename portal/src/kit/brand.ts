import type { LogoTone } from '@glassine/core/brand/formats';
import { signal } from '@preact/signals';

export interface ShownLogo {
  url: string;
  /** On a page of its own tone, black or white is reversed and a colour is given a backing. */
  tone?: LogoTone;
}

/** The sender's brand, once a link that carries one has been decrypted. */
export const brand = signal<{ name: string; logo: ShownLogo | null } | null>(null);
