import { signal } from '@preact/signals';

/** The files that the chosen filter lets through, or null for all of them. */
export const shownIds = signal<ReadonlySet<string> | null>(null);

export const favouriteIds = signal<ReadonlySet<string>>(new Set());
