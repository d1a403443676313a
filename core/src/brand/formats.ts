import * as z from 'zod/mini';
import { sealedBytes, sealedJson, wrappedKey } from '../crypto/sealed';

const LOGO_TYPES = ['image/png', 'image/jpeg', 'image/webp'] as const;
export type LogoType = (typeof LOGO_TYPES)[number];

/** Black and white ink can be reversed on a page that would hide it. Coloured ink needs a backing. */
const LOGO_TONES = ['black', 'white', 'dark', 'light'] as const;
export type LogoTone = (typeof LOGO_TONES)[number];

const contact = z.object({ website: z.string(), email: z.string(), social: z.string() });

/** Where guests can find the studio. Any of the three may be empty. */
export type BrandContact = z.infer<typeof contact>;

/** `nameEnc`: under the brand key, bound to the owner's id. */
export const brandRecord = sealedJson(
  'brand record',
  z.object({
    name: z.string(),
    logoType: z.optional(z.enum(LOGO_TYPES)),
    logoTone: z.optional(z.enum(LOGO_TONES)),
    contact: z.optional(contact),
  }),
);

/** Under the brand key, bound to the logo's id. */
export const brandLogo = sealedBytes('brand logo');

/** Under a workspace's key, a share's or a link's brand key, and bound to that one's id. */
export const wrappedBrandKey = wrappedKey('brand key');
