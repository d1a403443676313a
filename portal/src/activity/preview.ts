import { computed, signal } from '@preact/signals';
import { visitState } from '../link/visit';

export const viewingAsClient = signal(false);

/** The studio is looking at its own link, and nothing that it does is recorded. */
export const previewing = computed(
  () => visitState.value.link?.isOwner === true && !viewingAsClient.value,
);
