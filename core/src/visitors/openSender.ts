import { readSender, type LinkSender } from '../api/contracts/linkSender';
import type { Api } from '../api/transport/client';
import { linkBrandKey } from '../brand/linkBrandKey';
import type { Cipher } from '../crypto/primitives';
import type { LinkAddress } from '../sharing/linkAddress';
import { openSharedBrand, type SharedBrand } from './openLink';

export interface Sender extends Omit<LinkSender, 'brand'> {
  brand: SharedBrand | null;
}

/** All that a link's secret opens before its gates, or after its end. */
export async function openSender(
  api: Api,
  cipher: Cipher,
  { linkId, secret }: LinkAddress,
): Promise<Sender> {
  const sender = await api.call(readSender);
  const key = linkBrandKey(linkId, secret);
  // A brand that will not open leaves the sender's name.
  const brand =
    sender.brand &&
    (await openSharedBrand({ api, cipher }, key, linkId, sender.brand).catch(() => null));
  return { ...sender, brand };
}
