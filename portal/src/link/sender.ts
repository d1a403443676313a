import { openSender, type Sender } from '@glassine/core/visitors/openSender';
import { signal } from '@preact/signals';
import { brand } from '../kit/brand';
import { cipher } from '../platform/cipher';
import { showBrand } from './showBrand';
import type { Visit } from './visit';

/** Who sent a link that has not opened. */
export const sender = signal<Sender | null>(null);

/** It never fails: a gate works without knowing whose it is. */
export async function loadSender({ api, address }: Visit): Promise<true> {
  const opened = await openSender(api, cipher, address).catch(() => null);
  if (opened) sender.value = opened;
  // A link that ends while it is open has its brand on show already.
  if (opened?.brand && !brand.peek()) void showBrand(opened.brand);
  return true;
}
