import { signal } from '@preact/signals';

export interface ShownLogo {
  url: string;
  /** It is given a backing wherever the page has the same tone. */
  tone: 'dark' | 'light' | null;
}

/** The sender's brand, once a link that carries one has been decrypted. */
export const brand = signal<{ name: string; logo: ShownLogo | null } | null>(null);
