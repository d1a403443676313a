import ipaddr from 'ipaddr.js';

/** What a limit counts in place of an IP address, since one IPv6 line has a whole /64 to choose from. */
export function networkOf(ip: string): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return address.parts.slice(0, 4).join(':');
}
