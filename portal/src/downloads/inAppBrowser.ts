const IN_APP =
  /; wv\)|FBA[NV]|Instagram|\bLine\/|MicroMessenger|Snapchat|musical_ly|LinkedInApp|Pinterest/;

/** The browsers inside social apps drop downloads without a word, and no feature tells them apart. */
export const isInAppBrowser = (userAgent: string): boolean => IN_APP.test(userAgent);

/** The same page as an address that a phone hands to its own browser, fragment and all. */
export function browserAddress(href: string, userAgent: string): string {
  if (!userAgent.includes('Android')) return `x-safari-${href}`;
  const [scheme] = href.split(':');
  return `${href.replace(/^\w+/, 'intent')}#Intent;scheme=${scheme};end`;
}
