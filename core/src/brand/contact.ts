import * as z from 'zod/mini';
import { email } from '../api/contracts/miniFields';
import type { BrandContact } from './formats';

const MAX_ADDRESS_LENGTH = 200;

/** With no `@` before the path, the host that is shown is the one that opens. */
const WEB_ADDRESS =
  /^https:\/\/((?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}(?::\d+)?)([/?#]\S*)?$/u;

function tidyWebAddress(typed: string): string {
  const text = typed
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const rest = text.replace(/^https:\/\//i, '').replace(/^[^/?#]+/, (host) => host.toLowerCase());
  return text && `https://${rest}`;
}

const webAddress = (example: string): z.ZodMiniString<string> =>
  z.string().check(
    z.refine((text) => !/^\s*http:/i.test(text), {
      error: 'Use an address that starts with https://, which keeps your guests safe.',
      abort: true,
    }),
    z.overwrite(tidyWebAddress),
    z.maxLength(MAX_ADDRESS_LENGTH, {
      error: `Use at most ${MAX_ADDRESS_LENGTH} characters.`,
      abort: true,
    }),
    z.refine((text) => !text || WEB_ADDRESS.test(text), `Enter a whole address, like ${example}.`),
  );

const addressToWriteTo = z.string().check(
  z.overwrite((text) => text.trim().replace(/^mailto:/i, '')),
  z.overwrite((text) => email.safeParse(text).data ?? text),
  z.refine(
    (text) => !text || email.safeParse(text).success,
    'Enter an email address like name@example.com.',
  ),
);

export const brandContact = z.object({
  website: webAddress('yourstudio.com'),
  email: addressToWriteTo,
  social: webAddress('instagram.com/yourstudio'),
});

export const NO_CONTACT: BrandContact = { website: '', email: '', social: '' };

export interface ContactLine {
  kind: keyof BrandContact;
  label: string;
  /** Missing for text that must not become a link. */
  href?: string;
}

function webLine(kind: 'website' | 'social', text: string): ContactLine {
  const [, host, path = ''] = WEB_ADDRESS.exec(text) ?? [];
  if (!host) return { kind, label: text };
  // What follows the path is tracking, as often as not.
  const label = host.replace(/^www\./, '') + path.replace(/\/?([?#].*)?$/, '');
  return { kind, label, href: text };
}

function emailLine(text: string): ContactLine {
  if (!email.safeParse(text).success) return { kind: 'email', label: text };
  // A `?` may be part of an address, and must not start a subject or a Bcc.
  const href = `mailto:${text.split('@').map(encodeURIComponent).join('@')}`;
  return { kind: 'email', label: text, href };
}

/** A record may hold anything that its writer chose, so only `https:` and `mailto:` become links. */
export const contactLines = ({ website, email, social }: BrandContact): ContactLine[] =>
  [webLine('website', website), emailLine(email), webLine('social', social)].filter(
    ({ label }) => label,
  );
