export const STORES = ['apple', 'google'] as const;
export type StoreName = (typeof STORES)[number];

/** The subscriptions to create in App Store Connect and the Play Console. */
export const PRO_PRODUCTS = [
  { id: 'glassine.pro.yearly', period: 'year' },
  { id: 'glassine.pro.monthly', period: 'month' },
] as const;

export type ProProduct = (typeof PRO_PRODUCTS)[number];
