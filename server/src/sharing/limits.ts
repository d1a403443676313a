import { HOUR } from '@glassine/core/clock';

const message = 'That’s a lot of links at once. Try again in a while.';

export const NEW_SHARES = { name: 'newShares', most: 1000, perMs: HOUR, message };
export const NEW_LINKS = { ...NEW_SHARES, name: 'newLinks' };
