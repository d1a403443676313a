import { GB } from './sizes';

export const PLANS = ['free', 'pro'] as const;
export type Plan = (typeof PLANS)[number];

/** In bytes of plaintext, so a file of exactly 2 GB passes on Free. */
export const PLAN_LIMITS: Record<Plan, { storageBytes: number; fileBytes: number }> = {
  free: { storageBytes: 5 * GB, fileBytes: 2 * GB },
  pro: { storageBytes: 500 * GB, fileBytes: 50 * GB },
};
