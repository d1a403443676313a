import * as z from 'zod/mini';
import { endpoint } from './endpoint';
import { bytes, done, id, time } from './miniFields';

/** Every photo and section of the largest gallery, twice over. */
export const MOST_HIDDEN = 50_000;

const byId = z.object({ id });
const sealedSecret = bytes(256);
const hiding = z.object({
  /** Photos or sections. Any that the caller cannot see are passed over. */
  ids: z.array(id).check(z.minLength(1), z.maxLength(MOST_HIDDEN)),
  hidden: z.boolean(),
});

const hiddenItem = z.object({
  id,
  /** A name or an address. Empty for someone who has given neither. */
  hiddenBy: z.string().check(z.maxLength(254)),
  isStudio: z.boolean(),
  hiddenAt: time,
});

const hiddenForClient = z.object({
  items: z.array(z.object({ id, mayUnhide: z.boolean() })).check(z.maxLength(MOST_HIDDEN)),
});

export type Hiding = z.infer<typeof hiding>;
export type HiddenItem = z.infer<typeof hiddenItem>;
export type HiddenForClient = z.infer<typeof hiddenForClient>;

export const listHidden = endpoint({
  summary: 'List who has hidden which photos and sections from a gallery’s guests',
  method: 'GET',
  path: '/galleries/:id/hidden',
  access: 'unlocked',
  params: byId,
  response: z.object({ items: z.array(hiddenItem).check(z.maxLength(MOST_HIDDEN)) }),
});

export const putHidden = endpoint({
  summary: 'Hide photos or sections from guests, or show them again whoever hid them',
  method: 'PUT',
  path: '/galleries/:id/hidden',
  access: 'unlocked',
  params: byId,
  body: hiding,
  maxBodyBytes: 2 * 1024 * 1024,
  response: done,
});

export const readHiddenAsClient = endpoint({
  summary: 'List which of a link’s photos and sections are hidden from guests',
  method: 'GET',
  path: '/visit/hidden',
  access: 'link',
  response: hiddenForClient,
});

export const putHiddenAsClient = endpoint({
  summary: 'Hide photos or sections from guests, or take that back',
  method: 'PUT',
  path: '/visit/hidden',
  access: 'link',
  body: hiding,
  response: hiddenForClient,
});

export const putGuestLink = endpoint({
  summary: 'Attach a guests’ link to a client’s link, or none',
  method: 'PUT',
  path: '/links/:id/guest-link',
  access: 'unlocked',
  params: byId,
  body: z.object({ guestLink: z.nullable(z.object({ id, secretEnc: sealedSecret })) }),
  response: done,
});

export const readGuestLink = endpoint({
  summary: 'Read the sealed secret of the working guests’ link that is attached to a link',
  method: 'GET',
  path: '/visit/guest-link',
  access: 'link',
  response: z.object({
    guestLink: z.nullable(z.object({ id, secretEnc: sealedSecret, hasPasscode: z.boolean() })),
  }),
});
