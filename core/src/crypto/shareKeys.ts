import * as z from 'zod/mini';
import { wrappedKey, wrappedKeyWith } from './sealed';

export const TARGET_TYPES = ['file', 'folder', 'list', 'gallery', 'request', 'signature'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** Under the workspace key, bound to the share's id. Only a `list` has several target ids. */
export const shareKey = wrappedKeyWith(
  'share key',
  z.object({ targetType: z.enum(TARGET_TYPES), targetIds: z.array(z.string()) }),
);

/** An item's key under a share key, bound to the item's id. */
export const grant = wrappedKey('grant');

/** The share key under a link key, bound to the link's id. */
export const linkedShareKey = wrappedKey('linked share key');

/** A guests' link's secret under the share key of a client's link, bound to the guests' link. */
export const guestLinkSecret = wrappedKey('guest link secret');

/** Under the workspace key, bound to the link and its target, so that editors can copy it again. */
export const storedLinkSecret = wrappedKey('link secret');
