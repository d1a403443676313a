import { domainToASCII } from 'node:url';

const SAME_SERVICE = new Map([
  ['googlemail.com', 'gmail.com'],
  ['me.com', 'icloud.com'],
  ['mac.com', 'icloud.com'],
]);

/**
 * One name for the addresses that may reach the same person, as `a.na+x@` and `ana@` do. It is for
 * counting only: mail is sent, and accounts are kept, by the address as it was given.
 */
export function mailboxOf(address: string): string {
  const [local = '', given = ''] = address.split('@');
  const domain = domainToASCII(given) || given;
  return `${local.replace(/\+.*|\./g, '')}@${SAME_SERVICE.get(domain) ?? domain}`;
}
