import * as z from 'zod';
import { MB } from '../../rules/sizes';
import { endpoint } from './endpoint';
import { byId, bytes, done, id, storedKey, wrappedKeyBytes } from './fields';
import { next, PAGE_ROWS, pageOf, pageQuery } from './paging';
import { keyVersion } from './workspaces';

export const MAX_LOGO_BYTES = 512_000;

export const sealedBrand = z.object({
  nameEnc: bytes(4096),
  logo: z.object({ id, ciphertext: bytes(MAX_LOGO_BYTES + 64) }).nullable(),
});

const brandKey = z.object({
  wrappedKey: wrappedKeyBytes,
  wrappedStudioKey: wrappedKeyBytes.nullish(),
  keyVersion,
});

const unbrandedLink = z.object({ id, firstTargetId: id, secretWrapped: storedKey, keyVersion });

const linkedBrandKey = z.object({ id, linkedBrandKey: wrappedKeyBytes });

export type UnbrandedLink = z.infer<typeof unbrandedLink>;
export type LinkedBrandKey = z.infer<typeof linkedBrandKey>;
export type SealedBrand = z.infer<typeof sealedBrand>;
export type WrappedBrandKey = z.infer<typeof brandKey>;

export const getBrand = endpoint({
  summary: 'Read one’s own brand, on any plan',
  method: 'GET',
  path: '/account/brand',
  access: 'unlocked',
  response: z.object({ brand: sealedBrand.nullable() }),
});

export const putBrand = endpoint({
  summary: 'Set one’s brand, which clients see while the plan is Pro',
  method: 'PUT',
  path: '/account/brand',
  access: 'unlocked',
  body: sealedBrand,
  maxBodyBytes: MB,
  response: done,
});

export const getBrandKey = endpoint({
  summary: 'Read the owner’s brand key and studio key, wrapped for a workspace',
  method: 'GET',
  path: '/workspaces/:id/brand-key',
  access: 'unlocked',
  params: byId,
  response: z.object({ brandKey: brandKey.nullable() }),
});

export const putBrandKey = endpoint({
  summary: 'Give a workspace’s editors the brand key and the studio key',
  method: 'PUT',
  path: '/workspaces/:id/brand-key',
  access: 'unlocked',
  params: byId,
  body: brandKey,
  response: done,
});

export const listUnbrandedLinks = endpoint({
  summary: 'List the links whose gates lack the brand: for an editor, only those they hold',
  method: 'GET',
  path: '/workspaces/:id/unbranded-links',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ links: pageOf(unbrandedLink), next }),
});

export const postLinkedBrandKeys = endpoint({
  summary: 'Give links the brand key that their gates show',
  method: 'POST',
  path: '/workspaces/:id/linked-brand-keys',
  access: 'unlocked',
  params: byId,
  body: z.object({ links: z.array(linkedBrandKey).max(PAGE_ROWS) }),
  response: done,
});
