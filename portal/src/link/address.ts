import {
  formatLinkAddress,
  parseLinkAddress,
  type LinkAddress,
} from '@glassine/core/sharing/linkAddress';

/** Reads the address bar, and mends a `%23` there so that a reload does not send the secret again. */
export function takeLinkAddress(): LinkAddress | null {
  const address = parseLinkAddress(location.href);
  if (address?.exposed) history.replaceState(null, '', formatLinkAddress(location.origin, address));
  return address;
}
