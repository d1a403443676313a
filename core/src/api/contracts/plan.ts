import * as z from 'zod';
import { STORES } from '../../rules/products';
import { endpoint } from './endpoint';
import { done, time } from './fields';

const store = z.enum(STORES);

/** `proof` is StoreKit's signed transaction, or Play's purchase token. */
const purchase = z.object({ store, proof: z.string().min(1).max(16_000) });

/** The subscription that lasts longest, which may have ended. Null if there never was one. */
const standing = z.object({
  subscription: z
    .object({ store, active: z.boolean(), activeUntil: time, renews: z.boolean() })
    .nullable(),
});

export type PurchaseProof = z.infer<typeof purchase>;
export type Standing = z.infer<typeof standing>;

export const getSubscription = endpoint({
  summary: 'Read your Pro subscription',
  method: 'GET',
  path: '/me/subscription',
  access: 'unlocked',
  response: standing,
});

export const postPurchase = endpoint({
  summary: 'Have a purchase checked with its store and added to your account',
  method: 'POST',
  path: '/me/purchases',
  access: 'unlocked',
  body: purchase,
  response: standing,
});

export const postStoreNotification = endpoint({
  summary: 'Take a store’s signed word of a renewal, refund or expiry',
  method: 'POST',
  path: '/stores/:store/notifications',
  access: 'public',
  params: z.object({ store }),
  body: z.looseObject({}),
  response: done,
});
