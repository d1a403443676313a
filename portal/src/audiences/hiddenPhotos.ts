// All that the first script knows of hiding. `GuestTools` fills it in once the photos show.
import { signal } from '@preact/signals';
import type * as buttons from './HideButtons';

/** Those hidden with their section too. */
export const hiddenPhotoIds = signal<ReadonlySet<string>>(new Set());

/** Null unless the link may hide photos. */
export const hideButtons = signal<typeof buttons | null>(null);
