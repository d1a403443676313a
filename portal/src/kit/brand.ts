import { signal } from '@preact/signals';

interface ShownBrand {
  name: string;
  logoUrl?: string;
}

/** The sender's brand, once a link that carries one has been decrypted. */
export const brand = signal<ShownBrand | null>(null);
