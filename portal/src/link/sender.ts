import { openSender, type Sender } from '@glassine/core/visitors/openSender';
import { signal } from '@preact/signals';
import { brand, brandLinks } from '../kit/brand';
import { cipher } from '../platform/cipher';
import { BrandLinks } from './BrandLinks';
import { showBrand } from './showBrand';
import type { Visit } from './visit';

/** Who sent a link that has not opened. */
export const sender = signal<Sender | null>(null);

/** It never fails: a gate works without knowing whose it is. */
export async function loadSender({ api, address }: Pick<Visit, 'api' | 'address'>): Promise<true> {
  const opened = await openSender(api, cipher, address).catch(() => null);
  if (opened) sender.value = opened;
  // A link that ends while it is open has its brand on show already.
  if (!opened?.brand || brand.peek()) return true;
  void showBrand(opened.brand);
  // At once, or the footer would grow later and move the form from under a finger.
  if (opened.brand.contact) brandLinks.value = BrandLinks(opened.brand.contact);
  return true;
}
