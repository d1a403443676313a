import type { LogoTone } from '@glassine/core/brand/formats';
import { signal } from '@preact/signals';
import type { JSX } from 'preact';

export interface ShownLogo {
  url: string;
  /** On a page of its own tone, black or white is reversed and a colour is given a backing. */
  tone?: LogoTone;
}

/** The sender's brand, once a link that carries one has been decrypted. */
export const brand = signal<{ name: string; logo: ShownLogo | null } | null>(null);

/** The footer's ways to reach the studio, once their code has arrived. */
export const brandLinks = signal<JSX.Element | null>(null);
