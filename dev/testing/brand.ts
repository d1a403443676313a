import { parseLinkAddress } from '@glassine/core/sharing/linkAddress';
import { openSender, type Sender } from '@glassine/core/visitors/openSender';
import { primitives } from './primitives';
import type { Service } from './service';
import { visitorApi } from './sharing';

/** What a new browser learns from a link, having passed no gate. */
export function senderAt(service: Service, url: string): Promise<Sender> {
  const address = parseLinkAddress(url);
  if (!address) throw new Error('That is not a whole link');
  return openSender(visitorApi(service, url), primitives, address);
}
